import { randomFillSync } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { CLIP_FILES, type ClipName } from '../../../test/clips/clips';
import type { Media, StoredFile } from '../native/disk';

export const PLAIN_AAC = { mimeType: 'audio/mp4a-latm', aacProfile: 2, sampleRate: 48_000, bitrate: 96_000 };
export const PCM_AUDIO = { mimeType: 'audio/raw', aacProfile: null, sampleRate: 11_025, bitrate: 352_800 };

/** Grows an MP4 to `size` with a box of noise, in which a misplaced byte shows. */
export function padded(clip: Buffer, size: number) {
  if (size < clip.length + 8) return Buffer.from(clip);
  const box = randomFillSync(Buffer.alloc(size - clip.length));
  box.writeUInt32BE(box.length);
  box.write('mdat', 4);
  return Buffer.concat([clip, box]);
}

/** A real clip, with what the phone's own decoders would say of it. */
export function recording(
  name: ClipName,
  { size = 0, ...media }: Partial<Media> & { size?: number } = {},
): StoredFile {
  const clip = readFileSync(join(__dirname, '../../../test/clips', CLIP_FILES[name]));
  const durationSec = name === 'ordinary' ? 6 : 3;
  return {
    bytes: padded(clip, size),
    media: { clip, durationSec, decodable: true, sound: PLAIN_AAC, ...media },
  };
}
