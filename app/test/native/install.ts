// Fakes only the native half of each library, so that its own JavaScript runs as it does on a phone.
import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { AbortController, AbortSignal } from 'abort-controller';
import { AppState, Linking, NativeModules } from 'react-native';

import { service as mockService, Shiftreel } from './androidModule';
import { Compressor as mockCompressor, ExpoVideoThumbnails } from './compressor';
import { FileSystem } from './fileSystem';
import { appStateEvents, isAndroid } from './lifecycle';
import { ExpoLinking, ExpoWebBrowser, linkingEvents } from './links';
import { RNCNetInfo, XMLHttpRequest } from './network';
import { notificationModules } from './notifications';
import { datePickerModules, ExpoDocumentPicker, ExponentImagePicker } from './pickers';
import { ExpoShareIntentModule } from './shareIntent';
import { smallModules } from './smallModules';
import { resetPhone } from './state';
import { transfers } from './uploadTask';

jest.mock('react-native/Libraries/ReactNative/AppRegistry', () => ({
  AppRegistry: {
    registerComponent() {},
    registerHeadlessTask: (name, task) => mockService.tasks.set(name, task),
  },
}));
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockCompressor },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const EXPO_MODULES = {
  ...smallModules,
  ...notificationModules,
  ...(isAndroid && { Shiftreel }),
  // The preset has these two, and a build of the app does not.
  ExpoGo: null,
  ExpoUpdates: null,
  ExpoDocumentPicker,
  ExpoLinking,
  ExponentImagePicker,
  ExpoShareIntentModule,
  ExpoVideoThumbnails,
  ExpoWebBrowser,
  FileSystem,
};

const core = jest.requireMock('expo-modules-core');
for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const presetLookUp = core[lookUp];
  core[lookUp] = (name: string) => (name in EXPO_MODULES ? EXPO_MODULES[name] : presetLookUp(name));
}

Object.assign(NativeModules, datePickerModules);
Object.assign(NativeModules.RNCNetInfo, RNCNetInfo);
AppState.addEventListener = appStateEvents.addListener;
Linking.addEventListener = linkingEvents.addListener;
// React Native's AbortController is this package, which can do less than Node's.
Object.assign(globalThis, { AbortController, AbortSignal, XMLHttpRequest });

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 17, 30), doNotFake: ['nextTick', 'queueMicrotask'] });
  resetPhone();
  AppState.currentState = 'active';
  await AsyncStorage.clear();
});

afterEach(() => expect(transfers.crashes).toEqual([]));
