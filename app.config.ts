import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';

import { colors } from './constants/tokens';
import { version } from './package.json';
import { FIREBASE_FILES, hasFirebase } from './plugins/firebase';

const APP_ID = 'app.leeway.mobile';

const config: ExpoConfig = {
  name: 'Leeway',
  slug: 'leeway',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.canvas,
  primaryColor: colors.accent,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    googleServicesFile: hasFirebase ? FIREBASE_FILES.ios : undefined,
  },
  android: {
    package: APP_ID,
    // Otherwise the readings would go to Google with the device's backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: colors.canvas,
    },
    // WRITE_EXTERNAL_STORAGE stays: the camera needs it on Android 7 to 9.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
    ],
    googleServicesFile: hasFirebase ? FIREBASE_FILES.android : undefined,
  },
  plugins: [
    './plugins/withoutPush',
    './plugins/withStorageSize',
    // Xcode 27 builds die at launch without scenes, and Firebase 26 refuses static frameworks.
    ['expo-build-properties', { ios: { enableSceneSupport: true, useFrameworks: 'dynamic' } }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 140, backgroundColor: colors.canvas },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Leeway uses the camera to take a photo of your vehicle.',
        photosPermission: 'Leeway shows the photo that you choose on your vehicle’s card.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: colors.accent }],
    '@react-native-community/datetimepicker',
    ...(hasFirebase ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics'] : []),
  ],
  extra: { hasFirebase },
  experiments: { reactCompiler: true },
};

export default config;
