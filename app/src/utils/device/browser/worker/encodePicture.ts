import type { Encoding } from '@shiftreel/core';
import { EncodedPacketSink, type InputVideoTrack } from 'mediabunny';

import type { Recording } from '../../shared/withRecording';
import { BitBudget } from './BitBudget';
import { chooseEncoder } from './chooseEncoder';
import { type EncodedFrame, encodeSection } from './encodeSection';
import { planSections, type Section, type SourceFrame } from './planSections';
import { readAhead } from './readAhead';

const MAX_WAITING_FRAMES = 1000;

/** The picture as H.264. One decoder and encoder leave cores idle, so several sections are encoded at once. */
export async function* encodePicture(
  { picture, startSec }: Recording,
  { width, height, videoBitrate }: Encoding,
  onProgress: (fraction: number) => void,
): AsyncGenerator<EncodedFrame> {
  const isSideways = (await picture.getRotation()) % 180 !== 0;
  const { config, lanes } = await chooseEncoder(
    isSideways ? { width: height, height: width } : { width, height },
  );
  const sections = planSections(await listFrames(picture), startSec, lanes);
  const budget = new BitBudget(sections, videoBitrate);
  const totalFrames = sections.reduce((sum, { frames }) => sum + frames, 0);
  let doneFrames = 0;

  async function* encode(section: Section): AsyncGenerator<EncodedFrame> {
    let spentBytes = 0;
    for await (const frame of encodeSection(picture, section, {
      ...config,
      bitrate: budget.grant(section),
    })) {
      spentBytes += frame.packet.byteLength;
      doneFrames += 1;
      onProgress(doneFrames / totalFrames);
      yield {
        ...frame,
        packet: frame.packet.clone({ timestamp: Math.max(0, frame.packet.timestamp - startSec) }),
      };
    }
    budget.settle(section, spentBytes);
  }

  yield* readAhead(sections.map(encode), { lanes, maxWaiting: MAX_WAITING_FRAMES });
}

async function listFrames(picture: InputVideoTrack): Promise<SourceFrame[]> {
  const frames: SourceFrame[] = [];
  const packets = new EncodedPacketSink(picture).packets(undefined, undefined, { metadataOnly: true });
  for await (const { timestamp, duration, type, byteLength } of packets) {
    frames.push({ timestamp, duration, isKey: type === 'key', bytes: byteLength });
  }
  return frames;
}
