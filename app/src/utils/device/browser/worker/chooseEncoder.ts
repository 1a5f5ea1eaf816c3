import type { Resolution } from '@shiftreel/core';

/** H.264's High profile, at levels 4.2, 5.2 and 6.2. Some players refuse a level higher than needed. */
const FULL_HD = { codec: 'avc1.64002a', maxBlocks: 8704 };
const ULTRA_HD = { codec: 'avc1.640034', maxBlocks: 36_864 };
const LARGEST_CODEC = 'avc1.64003e';
const BLOCK_SIDE = 16;

/** One decoder with its encoder keeps about this many cores busy. */
const CORES_PER_LANE = 1.5;
/** Each lane holds some twenty decoded frames. */
const MAX_LANES = 4;

/** The encoder's settings, and how many such encoders are worth running at once. */
export async function chooseEncoder({
  width,
  height,
}: Resolution): Promise<{ config: VideoEncoderConfig; lanes: number }> {
  const blocks = Math.ceil(width / BLOCK_SIDE) * Math.ceil(height / BLOCK_SIDE);
  const config: VideoEncoderConfig = {
    codec: [FULL_HD, ULTRA_HD].find(({ maxBlocks }) => blocks <= maxBlocks)?.codec ?? LARGEST_CODEC,
    width,
    height,
    // Each key frame then states its own parameters, so sections join safely even if their encoders differ.
    avc: { format: 'annexb' },
  };
  const hardware = await VideoEncoder.isConfigSupported({
    ...config,
    hardwareAcceleration: 'prefer-hardware',
  });
  const softwareLanes = Math.min(MAX_LANES, Math.ceil(navigator.hardwareConcurrency / CORES_PER_LANE));
  return { config, lanes: hardware.supported ? 1 : softwareLanes };
}
