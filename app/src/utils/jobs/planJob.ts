import {
  choiceCovering,
  formatSize,
  planCompression,
  PLATFORM_LIMIT_BYTES,
  PLATFORM_LIMIT_CHOICE,
  type SizeChoice,
  targetBytesFor,
} from '@shiftreel/core';

import type { VideoFacts } from '../device/Encoder';
import type { JobPlan } from './VideoJob';

export interface Obstacle {
  message: string;
  /** A choice that would work, to take in one tap. */
  offer: SizeChoice | null;
}

export type Planning = { plan: JobPlan; obstacle?: never } | { plan?: never; obstacle: Obstacle };

export function planJob(video: VideoFacts, choice: SizeChoice): Planning {
  const targetBytes = targetBytesFor(choice, video.bytes);
  const compression = planCompression(video, targetBytes);

  if (compression.kind !== 'original' && video.unsupported) {
    return { obstacle: unsupportedTrack(video.unsupported, video.bytes) };
  }
  if (compression.kind === 'tooSmall') {
    const { smallestTargetBytes } = compression;
    const offer =
      smallestTargetBytes === null ? null : choiceCovering(smallestTargetBytes, choice.mode, video.bytes);
    return { obstacle: { message: 'Target too small for this length', offer } };
  }
  const encoding = compression.kind === 'encode' ? compression.encoding : null;
  return { plan: { choice, targetBytes, predictedBytes: compression.predictedBytes, encoding } };
}

function unsupportedTrack({ track, codec }: NonNullable<VideoFacts['unsupported']>, bytes: number): Obstacle {
  const cause = `This device can't compress the video's ${codec} ${track}`;
  return bytes <= PLATFORM_LIMIT_BYTES
    ? { message: `${cause}, but it can be sent as it is`, offer: PLATFORM_LIMIT_CHOICE }
    : {
        message: `${cause}, and the video is over the ${formatSize(PLATFORM_LIMIT_BYTES)} limit`,
        offer: null,
      };
}
