import { AUDIO_BITRATE } from '@shiftreel/core';
import { Directory, Paths } from 'expo-file-system';
import { createStore } from 'zustand/vanilla';

import type { Activity } from '../../Background';
import type { Watchable } from '../../Watchable';
import { compressVideo, removePartialVideos } from '../compressVideo';
import type { Delay, System } from '../System';
import { deferSuspension } from './deferSuspension';
import { notifyWhileAway } from './notifyWhileAway';
import { watchUnseenStep } from './watchUnseenStep';
import { withScreenOn } from './withScreenOn';

const delay: Delay = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

export function createIosSystem(onScreen: Watchable<boolean>): System {
  const temporaryFolder = new Directory(Paths.document.parentDirectory, 'tmp');
  removePartialVideos(temporaryFolder);

  const activity = createStore<Activity | null>(() => null);
  const unseen = watchUnseenStep(activity, onScreen);
  notifyWhileAway(unseen);
  deferSuspension(unseen, onScreen);

  return {
    encoder: {
      // The writer rewrites its output once more, to put the index first.
      outputCopies: 2,
      needsScreen: true,
      compress: (order) => withScreenOn(onScreen, () => compressVideo(order, temporaryFolder, delay)),
    },
    measureAudioBitrate: () => Promise.resolve(AUDIO_BITRATE),
    // Each wake in the background doubles the wait before the next transfer may start.
    transport: { spanBytes: Infinity, runBySystem: true },
    delay,
    show: (next) => activity.setState(next, true),
    canHoldForWifi: false,
    wallpaperColour: createStore<string | null>(() => null),
  };
}
