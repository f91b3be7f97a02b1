import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { colors } from '@/constants/tokens';

import { ROOT, run } from './expo';

const CONFIG_FILES = [
  'package.json',
  'tsconfig.json',
  'app.config.ts',
  'react-native.config.js',
  'assets',
  'constants',
  'plugins',
];

const FIREBASE_FILES = {
  'google-services.json': '{}',
  'GoogleService-Info.plist': '<?xml version="1.0"?><plist version="1.0"><dict/></plist>',
};

describe.each([
  ['without', false],
  ['with', true],
])('the native projects generated %s Firebase files', (_, hasFirebase) => {
  let project;
  const read = (file) => readFileSync(path.join(project, file), 'utf8').replace(/>\s+</g, '><');
  const manifestTag = (name) =>
    read('android/app/src/main/AndroidManifest.xml').match(new RegExp(`<[^<]*${name}[^>]*>`))?.[0];

  async function linkedOn(platform) {
    const config = await run(
      'expo-modules-autolinking',
      ['react-native-config', '--json', '--platform', platform],
      project,
    );
    return Object.keys(JSON.parse(config).dependencies);
  }

  beforeAll(async () => {
    project = mkdtempSync(path.join(tmpdir(), 'leeway-'));
    for (const file of CONFIG_FILES)
      cpSync(path.join(ROOT, file), path.join(project, file), { recursive: true });
    for (const [file, text] of Object.entries(hasFirebase ? FIREBASE_FILES : {}))
      writeFileSync(path.join(project, file), text);
    symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'));
    await run(
      'expo',
      ['prebuild', '--no-install', '--template', path.join(ROOT, 'node_modules/expo/template.tgz')],
      project,
    );
  }, 5 * 60_000);
  afterAll(() => rmSync(project, { recursive: true }));

  test('run on tablets, in both orientations', () => {
    expect(read('ios/Leeway.xcodeproj/project.pbxproj')).toContain(
      'TARGETED_DEVICE_FAMILY = "1,2"',
    );
    expect(read('ios/Leeway/Info.plist')).toContain('UIInterfaceOrientationLandscapeLeft');
    expect(manifestTag('MainActivity')).toContain('android:screenOrientation="unspecified"');
  });

  test('are dark from the first frame', () => {
    expect(read('ios/Leeway/Info.plist')).toContain(
      '<key>UIUserInterfaceStyle</key><string>Dark</string>',
    );
    expect(read('ios/Leeway/Info.plist')).toContain('RCTRootViewBackgroundColor');
    expect(read('android/app/src/main/res/values/strings.xml')).toMatch(
      /user_interface_style"[^>]*>dark</,
    );
    for (const name of ['splashscreen_background', 'activityBackground']) {
      expect(read('android/app/src/main/res/values/colors.xml')).toContain(
        `"${name}">${colors.canvas}<`,
      );
    }
  });

  test('use scenes and dynamic frameworks on iOS', () => {
    expect(read('ios/Leeway/Info.plist')).toContain('UIApplicationSceneManifest');
    expect(JSON.parse(read('ios/Podfile.properties.json'))['ios.useFrameworks']).toBe('dynamic');
  });

  test('keep the store out of device backups, and give it room on Android', () => {
    expect(manifestTag('MainApplication')).toContain('android:allowBackup="false"');
    expect(read('ios/Leeway/Info.plist')).not.toContain('RCTAsyncStorageExcludeFromBackup');
    expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=128$/m);
  });

  test('do not register for push', () => {
    expect(manifestTag('firebase_messaging_auto_init_enabled')).toContain('android:value="false"');
    expect(read('ios/Leeway/Leeway.entitlements')).not.toContain('aps-environment');
  });

  test('ask for the camera in our words, and for nothing that is not needed', () => {
    expect(read('ios/Leeway/Info.plist')).toContain(
      '<key>NSCameraUsageDescription</key><string>Leeway uses',
    );
    expect(read('ios/Leeway/Info.plist')).not.toContain('NSMicrophoneUsageDescription');
    for (const name of ['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE']) {
      expect(manifestTag(name)).toContain('tools:node="remove"');
    }
    expect(manifestTag('WRITE_EXTERNAL_STORAGE')).not.toContain('remove');
  });

  test('set up and link Firebase together, or not at all', async () => {
    const signs = [
      read('android/app/build.gradle').includes('com.google.firebase.crashlytics'),
      read('ios/Leeway/AppDelegate.swift').includes('FirebaseApp.configure'),
    ];
    for (const linked of [await linkedOn('ios'), await linkedOn('android')]) {
      signs.push(
        linked.includes('@react-native-firebase/app'),
        linked.includes('@react-native-firebase/crashlytics'),
      );
    }
    expect(signs).toEqual(Array(6).fill(hasFirebase));
  });

  test('link the iCloud opt-out on iOS alone', async () => {
    expect(await linkedOn('ios')).toContain('@dr.pogodin/react-native-fs');
    expect(await linkedOn('android')).not.toContain('@dr.pogodin/react-native-fs');
  });
});
