import { createCipheriv } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { truncate, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

/** Unless its line says otherwise, a clip is 3 s of 320 × 180 H.264 at 30 fps with stereo AAC, about 250 KB. */
export const CLIP_FILES = {
  /** 6 s of busy 640 × 360, 1.6 MB: worth compressing to 1 MB, or to anything from 15%. */
  ordinary: 'ordinary.mp4',
  /** 1 s of 160 × 90, 12 KB. */
  tiny: 'tiny.mp4',
  /** 30 s of 160 × 90 at 10 fps, with a key frame every 2 s that earlier frames refer to. */
  halfMinute: 'half-minute.mp4',
  /** 60 silent minutes of 160 × 90 in 23 KB. Pad it to make it worth compressing. */
  hour: 'hour.mp4',
  sixtyFps: '60-fps.mp4',
  variableRate: 'variable-rate.mp4',
  /** Stored sideways, watched as 180 × 320. */
  rotated: 'rotated.mp4',
  /** 321 × 181, VP9 and Opus. */
  oddSize: 'odd-size.webm',
  silent: 'silent.mp4',
  /** 44.1 kHz AAC, too heavy to be copied. */
  mono: 'mono.mp4',
  pcm: 'pcm.mov',
  /** `tiny` with Opus audio that starts 1.5 s before the first video frame, 4.5 s in total. */
  delayedVideo: 'delayed-video.mkv',
  heavySound: '320-kbps-sound.mp4',
  /** VP8 and Opus, as a browser's recorder writes them. */
  noDuration: 'no-duration.webm',
  indexAtEnd: 'index-at-end.mp4',
  fragmented: 'fragmented.mp4',
  hevc: 'hevc.mp4',
  /** These are `tiny` with a position: in `©xyz`, in `loci`, under Apple's key, and in a Matroska tag. */
  gpsXyz: 'gps-xyz.mov',
  gpsLoci: 'gps-loci.mp4',
  gpsKeyed: 'gps-keyed.mov',
  gpsMatroska: 'gps-tag.mkv',
  /** These are `tiny` with the position in a subtitle track, as drones write it. */
  gpsSubtitles: 'gps-subtitles.mp4',
  gpsSubtitlesFragmented: 'gps-subtitles-fragmented.mp4',
  gpsSubtitlesMatroska: 'gps-subtitles.mkv',
};

export type ClipName = keyof typeof CLIP_FILES;

/** Open sea in the South Atlantic. */
export const CLIP_POSITION = '-33.2500-012.7500/';

export function clipPath(name: ClipName): string {
  return fileURLToPath(new URL(CLIP_FILES[name], import.meta.url));
}

export function clipBytes(name: ClipName): Buffer {
  return readFileSync(clipPath(name));
}

/** Whether `CLIP_POSITION` is anywhere in the bytes, as text or as the fixed-point pair of a `loci` box. */
export function holdsPosition(bytes: Uint8Array): boolean {
  const fixedPoint = Buffer.alloc(8);
  fixedPoint.writeInt32BE(-12.75 * 0x10000, 0);
  fixedPoint.writeInt32BE(-33.25 * 0x10000, 4);
  const file = Buffer.from(bytes);
  return file.includes(CLIP_POSITION) || file.includes(fixedPoint);
}

/** An MP4 or MOV clip of exactly `size` bytes. The filler never repeats, so a misplaced chunk shows. */
export function paddedClip(name: ClipName, size: number): Buffer {
  const start = appendPaddingHeader(name, size);
  const noise = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16));
  return Buffer.concat([start, noise.update(Buffer.alloc(size - start.length))]);
}

/** The same as a sparse file of up to 4 GB, which takes no time and no disk. Returns `path`. */
export async function writePaddedClip(name: ClipName, size: number, path: string): Promise<string> {
  await writeFile(path, appendPaddingHeader(name, size));
  await truncate(path, size);
  return path;
}

/** The padding is a second `mdat` box, because the app zeroes a `free` box before uploading. */
function appendPaddingHeader(name: ClipName, size: number): Buffer {
  const clip = clipBytes(name);
  const header = Buffer.from('....mdat');
  header.writeUInt32BE(size - clip.length);
  return Buffer.concat([clip, header]);
}
