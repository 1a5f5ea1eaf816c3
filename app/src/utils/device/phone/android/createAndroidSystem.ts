import { CHUNK_BYTES, type Day } from '@shiftreel/core';
import { Paths } from 'expo-file-system';
import { createStore } from 'zustand/vanilla';

import { type AudioTrack, requireAndroidModule } from '../../../../../modules/shiftreel-native';
import type { Watchable } from '../../Watchable';
import { compressVideo, removePartialVideos } from '../compressVideo';
import type { Delay, System } from '../System';
import { ForegroundService } from './ForegroundService';

const AAC = 'audio/mp4a-latm';
const AAC_LC_PROFILE = 2;
const COPIED_SAMPLE_RATES = [8000, 11025, 12000, 16000, 22050, 24000, 32000, 44100, 48000, 64000];

export function createAndroidSystem(onScreen: Watchable<boolean>, onCancel: (date: Day) => void): System {
  const native = requireAndroidModule();
  const delay: Delay = (ms) => native.delay(ms);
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
      compress: (order) => compressVideo(order, Paths.cache, delay),
    },
    async soundBitrate(uri) {
      // A container that Android cannot open has no sound that it could copy.
      const track = await native.probeAudio(uri).catch(() => null);
      return track && survivesCopying(track) ? track.bitrate : null;
    },
    transport: { spanBytes: CHUNK_BYTES, runBySystem: false },
    delay,
    show: service.show,
    canHoldForWifi: true,
    wallpaperColour,
  };
}

/** The library labels whatever it copies as plain AAC, and silently drops other sample rates. */
function survivesCopying({ mimeType, aacProfile, sampleRate }: AudioTrack): boolean {
  const isPlainAac = mimeType === AAC && (aacProfile ?? AAC_LC_PROFILE) === AAC_LC_PROFILE;
  return isPlainAac && COPIED_SAMPLE_RATES.includes(sampleRate ?? 0);
}
