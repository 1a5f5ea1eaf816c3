import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const APP_ID = 'com.shiftreel.app';
const TEAL = '#006a60';

const config: ExpoConfig = {
  name: 'Shiftreel',
  slug: 'shiftreel',
  description: "Your day's video and hours, sent in one go.",
  version: '1.0.0',
  scheme: 'shiftreel',
  icon: './assets/icon.png',
  primaryColor: TEAL,
  userInterfaceStyle: 'automatic',
  extra: { apiUrl: process.env.API_URL as unknown },

  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: TEAL,
    },
    allowBackup: false,
    // Expo's template and libraries add these. The system's pickers need no access to storage.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  web: { output: 'single', lang: 'en', themeColor: TEAL, favicon: './assets/favicon.png' },

  plugins: [
    'expo-background-task',
    ['expo-dev-client', { addGeneratedScheme: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Shiftreel reads only the video that you pick for your report.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: TEAL }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-share-intent',
      {
        androidIntentFilters: ['video/*'],
        androidMultiIntentFilters: ['video/*'],
        iosActivationRules: { NSExtensionActivationSupportsMovieWithMaxCount: 1 },
        // Also names the extension's target, which must differ from the app's.
        iosShareExtensionName: 'Send to Shiftreel',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: '#f2f4f2',
        dark: { image: './assets/splash.png', backgroundColor: '#101413' },
      },
    ],
  ],
};

/** AndroidLame, which the compressor brings in, allows backups, and Gradle refuses manifests that disagree. */
const withOwnBackupRule: ConfigPlugin = (app) =>
  withAndroidManifest(app, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['tools:replace'] = 'android:allowBackup';
    return manifest;
  });

export default withOwnBackupRule(config);
