import { screen } from '@testing-library/react-native';

import { createRepos } from '@/adapters/storage/createRepos';

import { asyncStorageDouble } from '../doubles/asyncStorage';
import documentV1 from '../fixtures/document-v1.json';
import { aRecord } from '../support/builders';
import { button, renderApp, tap } from '../support/renderApp';
import { testServices } from '../support/testServices';

function withStored(other: string) {
  const store = asyncStorageDouble(
    'ios',
    new Map([
      ['vehicle:peugeot', JSON.stringify(documentV1)],
      ['vehicle:other', other],
    ]),
  );
  const services = testServices();
  return {
    ...services,
    ...createRepos({ ...services, store, readOnlyAfterFailedRead: true }),
    store,
  };
}

test.each([
  ['{"version":1,"vehi', /data is damaged/],
  ['{"version":2}', /newer version of Leeway/],
])(
  'the document %s is shown as unreadable, and goes only when the user confirms',
  async (text, cause) => {
    const services = withStored(text);
    await renderApp(services);
    expect(screen.getByText(cause)).toBeVisible();
    expect(button(/AB-123-CD/)).toBeVisible();

    await tap('Delete it', 'Cancel', 'Settings');
    expect(screen.getByText('1 unreadable vehicle left out')).toBeVisible();
    expect(services.store.disk.get('vehicle:other')).toBe(text);
    await tap('Back', 'Delete it', 'Delete');
    expect([...services.store.disk.keys()]).toEqual(['vehicle:peugeot']);
  },
);

test('a store that must not be written to says so', async () => {
  const services = withStored('{}');
  services.store.failingReads.add('vehicle:other');
  await renderApp(services);
  expect(screen.getByText('Saving is paused')).toBeVisible();
  expect(screen.queryByText('Delete it')).toBeNull();
});

test('a store that cannot be opened is not shown as an empty garage', async () => {
  const services = withStored('{}');
  jest.spyOn(services.store, 'getAllKeys').mockRejectedValueOnce(new Error('Locked'));
  await renderApp(services);
  expect(screen.getByText('Your garage could not be opened')).toBeVisible();
  await tap('Try again');
  expect(await screen.findByText('AB-123-CD')).toBeVisible();
});

test('a render error is reported, and shows a way back', async () => {
  const silenced = jest.spyOn(console, 'error').mockImplementation();
  const services = testServices(aRecord({ photoFile: 'missing.jpg' }));
  const fault = jest.spyOn(services.photoStore, 'uriOf').mockImplementation(() => {
    throw new Error('No folder');
  });
  await renderApp(services);
  expect(screen.getByText('Something went wrong')).toBeVisible();
  expect(services.crashReporter.record).toHaveBeenCalledWith(expect.any(Error), 'render-failed');

  [fault, silenced].forEach((spy) => spy.mockRestore());
  await tap('Try again');
  expect(await screen.findByText('AB-123-CD')).toBeVisible();
  expect(screen.queryByLabelText(/^Photo of/)).toBeNull();
});
