import { randomUUID } from 'node:crypto';
import { AppState } from 'react-native';

import { padded, recording } from '../support/recording';
import { afterNatively } from './clock';
import { CACHE, disk, type Media, readFile, TEMPORARY, writeFile } from './disk';
import { backgroundTime, isAndroid } from './lifecycle';
import { phoneState, processState } from './state';

const FRAMES = 100;
const FRAME_MS = 100;
const FINISHING_MS = 1000;

export const encoder = phoneState(() => ({
  orders: [] as object[],
  /** What comes out in place of the source's own picture and sound. */
  mangledTo: null as Media | null,
  interruption: 'Error Domain=AVFoundationErrorDomain Code=-11847 "Operation Interrupted"',
  mostAtOnce: 0,
}));
const runs = processState(() => ({ known: new Set(), cancelled: new Set(), androidFlag: false, active: 0 }));

const after = (ms: number) => new Promise((resolve) => afterNatively(ms, resolve));

async function encodeFrames(id: string, onProgress: (fraction: number) => void) {
  for (let frame = 1; frame <= FRAMES; frame++) {
    await after(FRAME_MS);
    if (isAndroid ? !runs.androidFlag : runs.cancelled.has(id))
      throw new Error('compression has been cancelled');
    if (!isAndroid && AppState.currentState !== 'active') throw new Error(encoder.interruption);
    onProgress(frame / FRAMES);
  }
  await after(FINISHING_MS);
}

/** The Nitro object under react-native-compressor. */
export const Compressor = {
  async compress(uri: string, { uuid, ...options }, onProgress) {
    encoder.orders.push(options);
    if (!isAndroid && !disk.files.has(uri)) return uri;
    const media = encoder.mangledTo ?? readFile(uri).media;
    // Android reads the source on another thread before it knows of the run.
    if (isAndroid) await after(FRAME_MS);
    runs.known.add(uuid);
    runs.androidFlag = true;

    // Neither system removes this when the run fails.
    const output = writeFile(`${TEMPORARY}${randomUUID()}.mp4`, { bytes: Buffer.alloc(1024) });
    encoder.mostAtOnce = Math.max(encoder.mostAtOnce, ++runs.active);
    await encodeFrames(uuid, onProgress).finally(() => runs.active--);
    if (isAndroid && runs.cancelled.has(uuid)) return new Promise(() => {});

    if (options.stripAudio) return writeFile(output, recording('silent', { sound: null }));

    const soundBitrate = media.sound ? (isAndroid ? media.sound.bitrate : 128_000) : 0;
    const size = Math.floor(((options.bitrate + soundBitrate) * media.durationSec) / 8);
    return writeFile(output, { media, bytes: padded(media.clip, size) });
  },

  cancelCompression(uuid: string) {
    if (!runs.known.delete(uuid)) return;
    runs.cancelled.add(uuid);
    runs.androidFlag = false;
  },

  async activateBackgroundTask() {
    if (backgroundTime.requested) throw new Error('There is a background task already');
    backgroundTime.requested = true;
  },

  async deactivateBackgroundTask() {
    if (!backgroundTime.requested) throw new Error('There is no active background task');
    backgroundTime.requested = false;
  },
};

export const ExpoVideoThumbnails = {
  async getThumbnail(uri: string) {
    if (!readFile(uri).media?.decodable) throw new Error('Could not generate thumbnail');
    return { uri: writeFile(`${CACHE}VideoThumbnails/${randomUUID()}.jpg`, { bytes: Buffer.from('JPEG') }) };
  },
};
