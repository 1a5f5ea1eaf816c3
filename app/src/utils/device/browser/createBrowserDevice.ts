import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { Device } from '../Device';
import { randomId, sha256Base64 } from '../shared/crypto';
import { watchOnScreen } from '../shared/watchOnScreen';
import { BrowserFiles } from './BrowserFiles';
import { createBackground } from './createBackground';
import { createEncoder } from './createEncoder';
import { createPicker } from './createPicker';
import { createSignIn } from './createSignIn';
import { createTransport } from './createTransport';
import { DateField } from './DateField';
import { storage } from './storage';
import { VideoWorker } from './VideoWorker';
import { watchConnection } from './watchConnection';

export function createBrowserDevice(): Device {
  const worker = new VideoWorker();
  const files = new BrowserFiles(worker);

  // In Chromium, NetInfo follows only estimates of the link's speed, which can miss its loss and return.
  for (const change of ['online', 'offline']) window.addEventListener(change, () => void NetInfo.refresh());

  return {
    client: 'browser',
    apiUrl: window.location.origin,
    randomId,
    sha256Base64,

    storage,
    secrets: storage,
    files,

    signIn: createSignIn(),
    picker: createPicker(files, worker),
    DateField,

    encoder: createEncoder(files, worker),
    transport: createTransport(files),
    background: createBackground(),
    reminders: null,

    connection: watchConnection(),
    canHoldForWifi: false,
    onScreen: watchOnScreen(),
    wallpaperColour: createStore<string | null>(() => null),
  };
}
