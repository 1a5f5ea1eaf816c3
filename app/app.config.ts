import type { ExpoConfig } from 'expo/config';

const APP_ID = 'com.shiftreel.app';
const TEAL = '#006a60';

const config: ExpoConfig = {
  name: 'Shiftreel',
  slug: 'shiftreel',
  description: "Your day's video and hours, sent in one go.",
  version: '1.0.0',
  scheme: 'shiftreel',
  userInterfaceStyle: 'automatic',
  android: { package: APP_ID, allowBackup: false },
  ios: { bundleIdentifier: APP_ID },
  web: { output: 'single', lang: 'en', themeColor: TEAL },
  extra: { apiUrl: process.env.API_URL },
};

export default config;
