import Constants from 'expo-constants';

import { createCrashReporter } from '@/adapters/crash/createCrashReporter';

import { backend } from '../doubles/firebase';

jest.mock('@react-native-firebase/app', () => require('../doubles/firebase'));
jest.mock('@react-native-firebase/crashlytics', () => require('../doubles/firebase'));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

const MESSAGE = 'Could not save AB-123-CD at 20000: "Dentist\n    at clinic:10:30\n"';

/** As Hermes writes it on an iPhone. The note's second line looks like a frame. */
const personalError = Object.assign(new Error(MESSAGE), {
  stack: `Error: ${MESSAGE}\n    at saveReading (address at /var/containers/0A1B/Leeway.app/main.jsbundle:1:4711)\n    at apply (native)`,
});

const report = (code, fatal = false) => ({
  message: code,
  stack: `Error: ${code}\n    at saveReading (main.jsbundle:1:4711)`,
  fatal,
});

const runtimeHandler = jest.fn();
const trackRejections = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(backend, { apps: [{}], received: [] });
  Object.assign(globalThis, { HermesInternal: { enablePromiseRejectionTracker: trackRejections } });
  Constants.expoConfig!.extra!.hasFirebase = true;
  ErrorUtils.setGlobalHandler(runtimeHandler);
});

function failInEveryWay(reporter) {
  reporter.record(personalError, 'write-failed');
  trackRejections.mock.lastCall?.[0].onUnhandled(1, personalError);
  ErrorUtils.getGlobalHandler()(personalError, true);
}

test('failed writes, rejections and crashes arrive with their frames, and no plate, note or path', () => {
  failInEveryWay(createCrashReporter());
  expect(backend.received).toEqual([
    report('write-failed'),
    report('unhandled-rejection'),
    report('crash', true),
  ]);
  // The runtime turns a fatal error into a native crash, which is reported with its message too.
  expect(runtimeHandler).toHaveBeenCalledWith(new Error('crash'), true);
});

test('something thrown that is no error arrives as a code alone', () => {
  createCrashReporter().record(MESSAGE);
  expect(backend.received).toEqual([
    { message: 'unexpected', stack: 'Error: unexpected', fatal: false },
  ]);
});

test('turned off, it sends nothing more, though Crashlytics itself stops only at the next launch', () => {
  const reporter = createCrashReporter();
  reporter.setEnabled(false);
  failInEveryWay(reporter);
  expect(backend).toMatchObject({ received: [], collectsFromNextLaunch: false });
  expect(runtimeHandler).toHaveBeenCalledTimes(1);
});

test.each([
  ['its config files', () => (Constants.expoConfig!.extra!.hasFirebase = false)],
  ['a Firebase app', () => (backend.apps = [])],
])('without %s it drops reports, and leaves the runtime’s handler alone', (_, arrange) => {
  arrange();
  failInEveryWay(createCrashReporter());
  expect(backend.received).toEqual([]);
  expect(runtimeHandler).toHaveBeenCalledWith(personalError, true);
});
