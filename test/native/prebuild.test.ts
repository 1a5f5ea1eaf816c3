import { APP_SCHEME } from '@shiftreel/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { type Prebuild, prebuild } from './prebuild.ts';

const NATIVE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'expo-background-task',
  'expo-document-picker',
  'expo-file-system',
  'expo-image-picker',
  'expo-keep-awake',
  'expo-linking',
  'expo-notifications',
  'expo-secure-store',
  'expo-share-intent',
  'expo-task-manager',
  'expo-video-thumbnails',
  'expo-web-browser',
  'react-native-compressor',
  'react-native-nitro-modules',
  'shiftreel-native',
];

let built: Prebuild;
beforeAll(async () => void (built = await prebuild()));
afterAll(() => built.remove());

test.each(['android', 'ios'] as const)('%s links every native library', (platform) => {
  expect(built[platform].names).toEqual(expect.arrayContaining(NATIVE_LIBRARIES));
});

describe('Android', () => {
  const nameOf = (element) =>
    element.$['android:name'].replace(/^android\.(permission|intent\.action)\./, '');
  const application = () => built.manifests[0].application[0];

  test("opens the app's links and takes one or several shared videos, in one activity", () => {
    const [activity] = application().activity;
    const filters = activity['intent-filter'].map(({ action, data }) => [nameOf(action[0]), data?.[0].$]);

    expect(activity.$['android:launchMode']).toBe('singleTask');
    expect(filters).toEqual([
      ['MAIN', undefined],
      ['VIEW', { 'android:scheme': APP_SCHEME }],
      ['SEND', { 'android:mimeType': 'video/*' }],
      ['SEND_MULTIPLE', { 'android:mimeType': 'video/*' }],
    ]);
  });

  test('has a private foreground service for data sync, with the icon that its notification looks up', () => {
    const services = built.manifests.flatMap((manifest) => manifest.application?.[0].service ?? []);

    expect(services.map(({ $ }) => $)).toContainEqual({
      'android:name': 'com.shiftreel.device.WorkService',
      'android:exported': 'false',
      'android:foregroundServiceType': 'dataSync',
    });
    expect(built.has('android/app/src/main/res/drawable-mdpi/notification_icon.png')).toBe(true);
  });

  test("registers the app's own module and its share listener", () => {
    expect(built.android.ownModule.projects).toMatchObject([
      {
        modules: [{ classifier: 'com.shiftreel.device.ShiftreelModule' }],
        packages: ['com.shiftreel.device.ShiftreelPackage'],
      },
    ]);
  });

  test('asks for no permission that it does not need', () => {
    const declared = built.manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
    const blocked = declared.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
    const asked = new Set(declared.map(nameOf).filter((name) => !blocked.includes(name)));

    expect([...asked].sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_DATA_SYNC',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('keeps the token and videos out of backups and of a transfer to a new phone', () => {
    expect(application().$).toMatchObject({
      'android:allowBackup': 'false',
      'tools:replace': 'android:allowBackup',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });
});

describe('iOS', () => {
  const info = () => built.plist('ios/Shiftreel/Info.plist');

  test("has its name, opens the app's links and follows light and dark", () => {
    expect(info()).toMatchObject({ CFBundleDisplayName: 'Shiftreel', UIUserInterfaceStyle: 'Automatic' });
    expect(info().CFBundleURLTypes[0].CFBundleURLSchemes).toContain(APP_SCHEME);
  });

  test('may be woken to resume jobs', () => {
    expect(info()).toMatchObject({
      UIBackgroundModes: ['fetch', 'processing'],
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    });
  });

  test('has a share extension for one video, which shares a folder with the app', () => {
    const { NSExtension } = built.plist('ios/SendtoShiftreel/ShareExtension-Info.plist');
    const groupsOf = (path: string) => built.plist(path)['com.apple.security.application-groups'];

    expect(built.text('ios/Shiftreel.xcodeproj/project.pbxproj')).toContain('SendtoShiftreel.appex');
    expect(NSExtension.NSExtensionAttributes.NSExtensionActivationRule).toEqual({
      NSExtensionActivationSupportsMovieWithMaxCount: 1,
    });
    expect(groupsOf('ios/Shiftreel/Shiftreel.entitlements')).toEqual(['group.com.shiftreel.app']);
    expect(groupsOf('ios/SendtoShiftreel/ShareExtension.entitlements')).toEqual(['group.com.shiftreel.app']);
  });

  test('asks only for the photo library and, for the development client, the local network', () => {
    expect(Object.keys(info()).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('keeps videos out of backups', () => {
    expect(built.ios.ownModule.appDelegateSubscribers).toEqual(['BackupExclusion']);
  });
});
