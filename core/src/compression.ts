import { type Resolution, resolutionFor, scaleResolution } from './resolution.ts';
import { PLATFORM_LIMIT_BYTES } from './sizes.ts';

export const AUDIO_BITRATE = 128_000;
const MIN_VIDEO_BITRATE = 150_000;
/** The rest of the target is room for the container and the encoder's drift. */
const TARGET_SHARE = 0.97;
const RETRY_BITRATE_SHARE = 0.9;
const FREE_SPACE_FACTOR = 1.2;

export interface VideoSource extends Resolution {
  bytes: number;
  durationSec: number;
  /** What the sound will take in this device's output, in bit/s. 0 for a silent video. */
  audioBitrate: number;
}

export interface Encoding extends Resolution {
  videoBitrate: number;
}

export type CompressionPlan =
  | { kind: 'original'; predictedBytes: number }
  | { kind: 'encode'; predictedBytes: number; encoding: Encoding }
  | {
      kind: 'tooSmall';
      /** Null when the video is too long even for the platform limit. */
      smallestTargetBytes: number | null;
    };

export function planCompression(source: VideoSource, targetBytes: number): CompressionPlan {
  if (source.bytes <= targetBytes) return { kind: 'original', predictedBytes: source.bytes };

  const totalBitrate = Math.floor((targetBytes * 8 * TARGET_SHARE) / source.durationSec);
  const guaranteedVideoBitrate = totalBitrate - reservedAudioBitrate(source);
  if (guaranteedVideoBitrate < MIN_VIDEO_BITRATE) {
    return { kind: 'tooSmall', smallestTargetBytes: smallestTargetBytes(source) };
  }
  return {
    kind: 'encode',
    predictedBytes: Math.floor((totalBitrate * source.durationSec) / 8),
    encoding: {
      ...resolutionFor(guaranteedVideoBitrate, source),
      // What silent or light sound leaves of its reserve goes to the picture, so the prediction holds.
      videoBitrate: Math.floor(totalBitrate - source.audioBitrate),
    },
  };
}

function reservedAudioBitrate(source: VideoSource): number {
  return Math.max(AUDIO_BITRATE, Math.ceil(source.audioBitrate));
}

function smallestTargetBytes(source: VideoSource): number | null {
  const totalBitrate = MIN_VIDEO_BITRATE + reservedAudioBitrate(source);
  return offerableTarget((totalBitrate * source.durationSec) / 8, source);
}

/** The target that leaves room for `outputBytes`. The original always fits its own size. */
function offerableTarget(outputBytes: number, source: VideoSource): number | null {
  const target = Math.min(Math.floor(outputBytes / TARGET_SHARE) + 1, source.bytes);
  return target <= PLATFORM_LIMIT_BYTES ? target : null;
}

export interface Overshoot {
  encoding: Encoding;
  outputBytes: number;
  targetBytes: number;
}

/**
 * The one re-encode after an output came out too large. An encoder has a floor that depends on the picture,
 * so a miss that a lower bitrate cannot cure also shrinks the picture.
 */
export function planRetry(source: VideoSource, { encoding, outputBytes, targetBytes }: Overshoot): Encoding {
  const audioBytes = (source.audioBitrate * source.durationSec) / 8;
  const videoOvershoot = (outputBytes - audioBytes) / (targetBytes * TARGET_SHARE - audioBytes);
  const bitrateCures = videoOvershoot * RETRY_BITRATE_SHARE <= 1;
  const scale = bitrateCures ? 1 : (0.8 / videoOvershoot) ** 0.7;
  return {
    ...scaleResolution(encoding, scale),
    videoBitrate: Math.floor(encoding.videoBitrate * RETRY_BITRATE_SHARE),
  };
}

/** A target to offer after both encodes missed, given the larger output. Null when none is allowed. */
export function targetThatFits(source: VideoSource, outputBytes: number): number | null {
  return offerableTarget(outputBytes / RETRY_BITRATE_SHARE, source);
}

/** `outputCopies` is how many copies of its output the device's encoder holds at its peak. */
export function freeSpaceNeeded(targetBytes: number, outputCopies: number): number {
  return Math.ceil(targetBytes * (FREE_SPACE_FACTOR + outputCopies - 1));
}
