import { mkdir } from '@dr.pogodin/react-native-fs';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { createPhotoPicker } from '@/adapters/photos/createPhotoPicker';
import { devicePhotoStore as store } from '@/adapters/photos/devicePhotoStore';

import { disk, File, Paths } from '../doubles/fileSystem';

jest.mock('expo-file-system', () => require('../doubles/fileSystem'));
jest.mock('expo-image-manipulator', () => require('../doubles/imageManipulator'));
jest.mock('@dr.pogodin/react-native-fs', () => ({ mkdir: jest.fn() }));
jest.mock('expo-image-picker');

const library: any = ImagePicker;
const picker = createPhotoPicker(store);

/** The picker's copy of a picture. Its reported size can be 0. */
function aResult(width, height) {
  const copy = new File(Paths.cache, 'picked.heic');
  copy.write(JSON.stringify({ width, height, gps: '48.85,2.35' }));
  return { canceled: false, assets: [{ uri: copy.uri, width: 0, height: 0 }] };
}

beforeEach(() => {
  disk.reset();
  jest.clearAllMocks();
  library.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test.each([
  [4032, 3024, 1024, 768],
  [3024, 4032, 768, 1024],
  [640, 480, 640, 480],
])(
  'a picture of %d × %d becomes a bare JPEG of %d × %d, and its copy is deleted',
  async (wide, high, width, height) => {
    library.launchImageLibraryAsync.mockResolvedValue(aResult(wide, high));
    const { draftUri }: any = await picker.pick('library');

    expect(JSON.parse(await new File(draftUri).text())).toEqual({ width, height, format: 'jpeg' });
    expect([...disk.files.keys()]).toEqual([draftUri]);
    expect(library.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  },
);

test('the camera is asked for, and each way of getting no picture is told apart', async () => {
  library.launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await picker.pick('camera')).toEqual({ kind: 'cancelled' });
  library.launchCameraAsync.mockRejectedValueOnce({
    code: 'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT',
  });
  expect(await picker.pick('camera')).toEqual({ kind: 'no-camera' });
  library.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await picker.pick('camera')).toEqual({ kind: 'denied' });
  expect(library.launchCameraAsync).toHaveBeenCalledTimes(2);
});

test('a picture taken while the app was ended is picked up', async () => {
  for (const [pending, kind] of [
    [null, 'cancelled'],
    [{ code: 'ERR' }, 'cancelled'],
    [aResult(8, 8), 'picked'],
  ]) {
    library.getPendingResultAsync.mockResolvedValue(pending);
    expect(await picker.resume()).toMatchObject({ kind });
  }
});

test('a kept photo gets a new name each time, and is found after the app’s folder has moved', async () => {
  const { uri } = aResult(8, 8).assets[0]!;
  const [first, second] = [await store.keep(uri), await store.keep(uri)];
  expect(await store.names()).toEqual([first, second]);

  disk.files.set(`file:///updated/photos/${first}`, Buffer.from('moved'));
  Paths.document = 'file:///updated';
  expect(store.uriOf(first)).toBe(`file:///updated/photos/${first}`);
});

test('a missing photo, or a name that leaves the folder, is no photo and no fault', async () => {
  new File(Paths.document, 'other').write('kept');
  for (const name of ['gone.jpg', '../other']) {
    await store.remove(name);
    expect([store.uriOf(name), await store.readBase64(name)]).toEqual([null, null]);
  }
  expect(disk.files.size).toBe(1);
});

test('the folder is kept out of iCloud by a library that Android never calls', async () => {
  expect(await store.readBase64(await store.writeBase64('/9j/4A=='))).toBe('/9j/4A==');
  const excluded = [['file:///app/Documents/photos', { NSURLIsExcludedFromBackupKey: true }]];
  expect(jest.mocked(mkdir).mock.calls).toEqual(Platform.OS === 'ios' ? excluded : []);
});
