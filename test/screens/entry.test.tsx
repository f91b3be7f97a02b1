import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import { system } from '../doubles/notifications';
import documentV1 from '../fixtures/document-v1.json';
import { setToday } from '../support/clock';
import { fill, PHONE, setWindow, tap } from '../support/renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-notifications', () => require('../doubles/notifications'));
jest.mock('expo-file-system', () => require('../doubles/fileSystem'));
jest.mock('@react-native-community/datetimepicker', () => require('../doubles/dateTimePicker'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('../doubles/asyncStorage').asyncStorageDouble(require('react-native').Platform.OS),
);

test('index.ts starts without Firebase, from a tapped reminder, and saves through the real adapters', async () => {
  setToday('2026-02-01');
  setWindow(PHONE);
  await AsyncStorage.setItem('vehicle:peugeot', JSON.stringify(documentV1));
  system.tap('peugeot:2026-02-01', { vehicleId: 'peugeot' });

  require('@/index');
  const [App] = jest.mocked(registerRootComponent).mock.lastCall!;
  render(<App />);
  expect(
    await screen.findByText('Last reading 20,000 km, 1 Jan 2026', {}, { timeout: 30_000 }),
  ).toBeVisible();
  expect(system.lastResponse).toBeNull();

  await fill({ Odometer: '21000' });
  await tap('Save');
  expect(JSON.parse((await AsyncStorage.getItem('vehicle:peugeot'))!).readings).toMatchObject([
    { odometer: 20000 },
    { date: '2026-02-01', odometer: 21000 },
  ]);
});
