import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { deviceFiles } from '@/adapters/files/deviceFiles';

import { disk, File, Paths } from '../doubles/fileSystem';

jest.mock('expo-file-system', () => require('../doubles/fileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** Android's providers need not tell a size. */
function userPicks(text) {
  const copy = new File(Paths.cache, 'copy');
  copy.write(text);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: copy.uri, name: 'log.csv', lastModified: 0 }],
  });
}

beforeEach(disk.reset);

test('any type of file can be picked, and its copy is deleted once read', async () => {
  userPicks('12345');
  expect(await deviceFiles.pick(5)).toEqual({
    kind: 'picked',
    name: 'log.csv',
    bytes: Buffer.from('12345'),
  });
  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
  expect(disk.files.size).toBe(0);
});

test('a file past the limit is refused unread', async () => {
  const read = jest.spyOn(File.prototype, 'bytes');
  userPicks('123456');
  expect(await deviceFiles.pick(5)).toEqual({ kind: 'too-large' });
  expect([read.mock.calls.length, disk.files.size]).toEqual([0, 0]);
});

test('a cancelled pick is no fault', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceFiles.pick(5)).toEqual({ kind: 'cancelled' });
});

test('a shared file outlives the sheet, until the next one is shared', async () => {
  await deviceFiles.share({ name: 'a.json', type: 'json', text: '{}' });
  await deviceFiles.share({ name: 'b.csv', type: 'csv', text: 'é' });

  const uri = `${Paths.cache}/outbox/b.csv`;
  expect(shareAsync).toHaveBeenLastCalledWith(
    uri,
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
  expect([...disk.files]).toEqual([[uri, Buffer.from('é')]]);
});
