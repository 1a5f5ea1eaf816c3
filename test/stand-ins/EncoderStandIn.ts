import { AUDIO_BITRATE, type Encoding } from '@shiftreel/core';

import { DeviceError } from '../../app/src/utils/device/DeviceError.ts';
import type { CompressOrder, VideoFacts } from '../../app/src/utils/device/Encoder.ts';
import { paddedClip } from '../clips/clips.ts';
import type { Clock } from './VirtualClock.ts';

export const ENCODER_FAULTS = ['overshoot', 'stall', 'interrupt', 'crash', 'dropSound', 'stopEarly'] as const;
export type EncoderFault = (typeof ENCODER_FAULTS)[number];

export const ENCODE_MS = 4000;
const STEPS = 4;

const RECORDING = {
  durationSec: 2,
  width: 1920,
  height: 1080,
  audioBitrate: AUDIO_BITRATE,
  unsupported: null,
};

/** Makes real, playable files of the size that an encoder would, each with a GPS position and no two alike. */
export class EncoderStandIn {
  /** One for each coming encode. */
  faults: EncoderFault[] = [];
  readonly orders: Encoding[] = [];
  /** Every file that it ever made, by the video that it belongs to. */
  readonly made = new Map<Buffer, { videoId: string; facts: VideoFacts }>();
  running = 0;
  mostAtOnce = 0;

  constructor(private readonly files: Map<string, Buffer>) {}

  write(name: string, given: Partial<VideoFacts> & { bytes: number }) {
    const content = paddedClip('gpsXyz', given.bytes);
    content.fill(this.made.size + 1, Math.floor(given.bytes / 3));
    this.made.set(content, { videoId: name.split('.')[0], facts: { ...RECORDING, ...given } });
    this.files.set(name, content);
  }

  async probe(name: string) {
    const facts = this.made.get(this.files.get(name))?.facts;
    if (!facts) throw new DeviceError('notVideo');
    return facts;
  }

  async compress(order: CompressOrder, wait: Clock['wait']) {
    const fault = this.faults.shift();
    this.orders.push(order.encoding);
    this.mostAtOnce = Math.max(this.mostAtOnce, ++this.running);
    try {
      this.files.set(order.output, Buffer.from('unfinished'));
      for (let step = 1; step <= STEPS; step++) {
        await wait(fault === 'stall' ? 3_600_000 : ENCODE_MS / STEPS, order.signal);
        if (order.signal.aborted) throw await wait(500).then(() => new Error('Cancelled'));
        order.onProgress(step / STEPS);
      }
      await this.finish(order, fault);
    } finally {
      this.running--;
    }
  }

  private async finish({ source, output, encoding }: CompressOrder, fault?: EncoderFault) {
    if (fault === 'interrupt') throw new DeviceError('interrupted');
    if (fault === 'crash') throw new Error('Codec error');
    const { durationSec, audioBitrate } = await this.probe(source);
    const plannedBytes = ((encoding.videoBitrate + audioBitrate) * durationSec) / 8;
    this.write(output, {
      width: encoding.width,
      height: encoding.height,
      bytes: Math.round(plannedBytes * (fault === 'overshoot' ? 1.5 : 1)),
      durationSec: fault === 'stopEarly' ? durationSec / 4 : durationSec,
      audioBitrate: fault === 'dropSound' ? 0 : audioBitrate,
    });
  }
}
