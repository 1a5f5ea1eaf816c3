import { buffer } from 'node:stream/consumers';

import {
  CustomSource,
  Input,
  Logging,
  LogLevel,
  MATROSKA,
  MatroskaInputFormat,
  MP4,
  QTFF,
  WEBM,
} from 'mediabunny';

import type { VideoStore } from '../stores/video-store.ts';
import type { VideoDetails } from '../upload.entity.ts';
import { boxStride, ebmlStride, isCutOff, type ReadSpan } from './cut-off.ts';

// Self-contained files only: a playlist would have the server open whatever addresses it names.
const FORMATS = [MP4, QTFF, WEBM, MATROSKA];

// Its remarks on odd files would break up the JSON log.
Logging.level = LogLevel.Silent;

/** Null when the bytes are not a whole video. A store that fails throws instead, as that is no fault of the file. */
export async function probeVideo(
  store: Pick<VideoStore, 'read'>,
  key: string,
  sizeBytes: number,
): Promise<VideoDetails | null> {
  const storeFaults: unknown[] = [];
  const read: ReadSpan = async (start, end) => {
    try {
      return await buffer(await store.read(key, { start, end }));
    } catch (error) {
      storeFaults.push(error);
      throw error;
    }
  };
  const source = new CustomSource({
    getSize: () => sizeBytes,
    read,
    prefetchProfile: 'fileSystem',
    handleUnhandledError: (error) => storeFaults.push(error),
  });
  const input = new Input({ formats: FORMATS, source });

  // The parser has no error type of its own: whatever it throws, unless the store failed, means a damaged file.
  const details = await describe(input, read, sizeBytes).catch(() => null);
  input.dispose();
  if (storeFaults.length > 0) throw storeFaults[0];
  return details;
}

async function describe(input: Input, read: ReadSpan, sizeBytes: number): Promise<VideoDetails | null> {
  const format = await input.getFormat();
  const track = await input.getPrimaryVideoTrack();
  const stride = format instanceof MatroskaInputFormat ? ebmlStride : boxStride;
  if (!track || (await isCutOff(read, sizeBytes, stride))) return null;

  const durationSec = await track.computeDurationOrNull();
  if (durationSec === null) return null;
  return {
    contentType: format.mimeType,
    durationSec,
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    codec: await track.getCodec(),
  };
}
