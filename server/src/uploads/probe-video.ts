import { isTruncated } from '@shiftreel/core';
import { CustomSource, Input, Logging, LogLevel, MATROSKA, MP4, QTFF, WEBM } from 'mediabunny';

import { StoredFile } from './stores/stored-file.ts';
import type { VideoStore } from './stores/video-store.ts';
import type { VideoDetails } from './upload.entity.ts';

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
  const file = new StoredFile(store, key, sizeBytes);
  const source = new CustomSource({
    getSize: () => sizeBytes,
    read: (start, end) => file.read(start, end - start),
    handleUnhandledError: (error) => file.faults.push(error),
  });
  const input = new Input({ formats: FORMATS, source });

  // The parser has no error type of its own: whatever it throws, unless the store failed, means a damaged file.
  const details = await describe(input).catch(() => null);
  input.dispose();
  if (file.faults.length > 0) throw file.faults[0];
  return details && !(await isTruncated(file)) ? details : null;
}

async function describe(input: Input): Promise<VideoDetails | null> {
  const track = await input.getPrimaryVideoTrack();
  const durationSec = (await track?.computeDurationOrNull()) ?? NaN;
  if (!track || !Number.isFinite(durationSec)) return null;
  return {
    contentType: (await input.getFormat()).mimeType,
    durationSec,
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
  };
}
