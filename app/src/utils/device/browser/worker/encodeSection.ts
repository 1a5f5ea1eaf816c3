import type { Resolution } from '@shiftreel/core';
import { EncodedPacket, type InputVideoTrack, type VideoSample, VideoSampleSink } from 'mediabunny';

import { createFrameFilter, type Section } from './planSections';

const MAX_KEY_FRAME_GAP = 450;
const MAX_QUEUED_FRAMES = 3;
const ENCODER_FORMATS: readonly (string | null)[] = ['I420', 'NV12'];

export interface EncodedFrame {
  packet: EncodedPacket;
  meta: EncodedVideoChunkMetadata | undefined;
}

export async function* encodeSection(
  picture: InputVideoTrack,
  section: Section,
  config: VideoEncoderConfig,
): AsyncGenerator<EncodedFrame> {
  const encoded: EncodedFrame[] = [];
  const failure = new AbortController();
  const encoder = new VideoEncoder({
    output: (chunk, meta) => encoded.push({ packet: EncodedPacket.fromEncodedChunk(chunk), meta }),
    error: (error) => failure.abort(error),
  });
  // An encoder shares its bitrate among as many frames as it is told of, whatever their timestamps say.
  encoder.configure({ ...config, framerate: section.frames / (section.endSec - section.startSec) });

  let count = 0;
  for await (const frame of framesOf(picture, section, config)) {
    failure.signal.throwIfAborted();
    encoder.encode(frame, { keyFrame: count++ % MAX_KEY_FRAME_GAP === 0 });
    frame.close();
    if (encoder.encodeQueueSize >= MAX_QUEUED_FRAMES) {
      await new Promise((resolve) => encoder.addEventListener('dequeue', resolve, { once: true }));
    }
    yield* encoded.splice(0);
  }
  await encoder.flush();
  encoder.close();
  yield* encoded;
}

async function* framesOf(
  picture: InputVideoTrack,
  { startSec, endSec }: Section,
  size: Resolution,
): AsyncGenerator<VideoFrame> {
  const isKept = createFrameFilter();
  for await (const sample of new VideoSampleSink(picture).samples(startSec, endSec)) {
    // A trimmed video can start in the middle of a frame.
    sample.setTimestamp(Math.max(sample.timestamp, startSec));
    if (isKept(sample)) yield encoderTakes(sample, size) ? sample.toVideoFrame() : await redraw(sample, size);
    sample.close();
  }
}

/** An encoder shrinks an ordinary frame by itself, several times faster than a canvas does. */
function encoderTakes({ format, visibleRect }: VideoSample, { width, height }: Resolution): boolean {
  const [across, down] = [visibleRect.width / width, visibleRect.height / height];
  return (
    ENCODER_FORMATS.includes(format) && Math.min(across, down) >= 1 && Math.abs(across / down - 1) < 0.02
  );
}

/** For 10-bit colour, pixels that are not square, or a recorded window that changed its shape. */
async function redraw(sample: VideoSample, { width, height }: Resolution): Promise<VideoFrame> {
  sample.setRotation(0);
  sample.setFlip(false);
  const redrawn = await sample.transform({ width, height, fit: 'contain', alpha: 'discard' });
  const frame = redrawn.toVideoFrame();
  redrawn.close();
  return frame;
}
