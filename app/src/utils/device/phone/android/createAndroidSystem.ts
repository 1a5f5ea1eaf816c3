import { CHUNK_BYTES, type Day } from '@shiftreel/core';
import { Paths } from 'expo-file-system';
import { createStore } from 'zustand/vanilla';

import { requireAndroidModule } from '../../../../../modules/shiftreel-native';
import type { Watchable } from '../../Watchable';
import { removePartialVideos } from '../compressVideo';
import type { Delay, System } from '../System';
import { AndroidEncoder } from './AndroidEncoder';
import { ForegroundService } from './ForegroundService';

export function createAndroidSystem(onScreen: Watchable<boolean>, onCancel: (date: Day) => void): System {
  const native = requireAndroidModule();
  const delay: Delay = (ms) => native.delay(ms);
  const encoder = new AndroidEncoder(native, delay);
  const service = new ForegroundService(native, onCancel);
  const wallpaperColour = createStore(() => native.wallpaperColour());
  onScreen.subscribe((isOnScreen) => {
    if (!isOnScreen) return;
    wallpaperColour.setState(native.wallpaperColour());
    service.showAgain();
  });
  removePartialVideos(Paths.cache);

  return {
    encoder: {
      // The library rewrites its output once more, to put the index first.
      outputCopies: 2,
      needsScreen: false,
      compress: (order) => encoder.compressFile(order),
    },
    measureAudioBitrate: (name) => encoder.measureAudioBitrate(name),
    transport: { spanBytes: CHUNK_BYTES, runBySystem: false },
    delay,
    show: service.show,
    canHoldForWifi: true,
    wallpaperColour,
  };
}
