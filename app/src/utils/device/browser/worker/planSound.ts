import { type ConversionAudioOptions, Quality } from 'mediabunny';

import type { Recording } from '../../shared/withRecording';

const BITRATE_PER_CHANNEL = 64_000;
/** Sound recorded at a nominal 128 kbps measures a little more. */
const MAX_COPIED_BITRATE = 136_000;
/** Heavier sound is copied too, if that costs the picture no more than this share of its bitrate. */
const SPARE_SHARE = 0.03;
/** At 44.1 kHz the AAC encoder can hang without an error. */
const SAMPLE_RATE = 48_000;
/** About 20 seconds. */
const SAMPLED_PACKETS = 1000;

export interface SoundPlan {
  bitrate: number;
  isEncoded: boolean;
  options: ConversionAudioOptions;
}

/** AAC that is light enough is copied as it is. Anything else is encoded anew. */
export async function planSound(
  { sound }: Recording,
  videoBitrate: number,
  measuredPackets = Infinity,
): Promise<SoundPlan> {
  if (!sound) return { bitrate: 0, isEncoded: false, options: { discard: true } };

  if ((await sound.getCodec()) === 'aac') {
    const { averageBitrate } = await sound.computePacketStats(measuredPackets);
    const isAffordable = averageBitrate <= MAX_COPIED_BITRATE + videoBitrate * SPARE_SHARE;
    if (isAffordable) return { bitrate: averageBitrate, isEncoded: false, options: {} };
  }

  const numberOfChannels = Math.min(2, await sound.getNumberOfChannels());
  const bitrate = numberOfChannels * BITRATE_PER_CHANNEL;
  return {
    bitrate,
    isEncoded: true,
    options: { codec: 'aac', quality: new Quality({ bitrate }), numberOfChannels, sampleRate: SAMPLE_RATE },
  };
}

/** The plan for any target, judged from the sound's start, which is as quick for an hour as for a minute. */
export function estimateSound(recording: Recording): Promise<SoundPlan> {
  return planSound(recording, 0, SAMPLED_PACKETS);
}
