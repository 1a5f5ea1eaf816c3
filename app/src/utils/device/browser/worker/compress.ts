import { registerAacEncoder } from '@mediabunny/aac-encoder';
import type { Encoding } from '@shiftreel/core';
import {
  BlobSource,
  Conversion,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
  StreamTarget,
  type StreamTargetChunk,
} from 'mediabunny';

import { type Recording, withRecording } from '../../shared/withRecording';
import { createProgress } from './createProgress';
import { encodePicture } from './encodePicture';
import type { EncodedFrame } from './encodeSection';
import { estimateSound, planSound, type SoundPlan } from './planSound';

const WRITE_BYTES = 2 ** 21;
/** A player needs picture and sound of one moment close together in the file. */
const INTERLEAVE_SEC = 1;

export type CompressNews = { type: 'progress'; fraction: number } | StreamTargetChunk;

// Browsers' own AAC encoders are missing on Linux, and take only a few bitrates on Windows.
registerAacEncoder();

/** Tells the bytes of the MP4 piece by piece, so memory stays flat however long the video is. */
export function compress(
  { file, encoding }: { file: Blob; encoding: Encoding },
  tell: (news: CompressNews) => void,
): Promise<void> {
  return withRecording(new BlobSource(file), async (recording) => {
    const output = new Output({
      // The index goes last. Room reserved for it at the start would take a tenth of a small target.
      format: new Mp4OutputFormat({ fastStart: false }),
      target: new StreamTarget(new WritableStream({ write: tell }), {
        chunked: true,
        chunkSize: WRITE_BYTES,
      }),
    });
    const soundPlan = await planSound(recording, encoding.videoBitrate);
    const picture = await addPicture(output, recording);
    const sound = await addSound(output, recording, soundPlan);
    await output.start();

    // The order rests on an estimate of the sound. The picture makes up for any difference.
    const videoBitrate = encoding.videoBitrate + (await estimateSound(recording)).bitrate - soundPlan.bitrate;
    const progress = createProgress(soundPlan.isEncoded, (fraction) => tell({ type: 'progress', fraction }));
    sound.onProgress = progress.sound;
    const frames = encodePicture(recording, { ...encoding, videoBitrate }, progress.picture);
    await interleave(frames, picture, sound);
    await output.finalize();
  });
}

async function interleave(
  frames: AsyncIterable<EncodedFrame>,
  picture: EncodedVideoPacketSource,
  sound: Conversion,
): Promise<void> {
  let soundUntil = 0;
  for await (const { packet, meta } of frames) {
    await picture.add(packet, meta);
    if (packet.timestamp < soundUntil) continue;
    soundUntil = packet.timestamp + INTERLEAVE_SEC;
    await sound.execute({ until: soundUntil });
  }
  await sound.execute();
}

/** Players turn the picture as the file tells them to, which spares redrawing every frame. */
async function addPicture(output: Output, { picture }: Recording): Promise<EncodedVideoPacketSource> {
  const source = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(source, { rotation: await picture.getRotation(), flip: await picture.getFlip() });
  return source;
}

/** A composable conversion carries none of the source's tags over, and so no position. */
async function addSound(output: Output, recording: Recording, { options }: SoundPlan): Promise<Conversion> {
  const conversion = await Conversion.init({
    input: recording.input,
    output,
    composable: true,
    tracks: 'primary',
    trim: { start: recording.startSec },
    video: { discard: true },
    audio: options,
    showWarnings: false,
  });
  // A track that cannot be handled is dropped, and the conversion would still succeed.
  const dropped = conversion.discardedTracks.find(({ reason }) => reason !== 'discarded_by_user');
  if (dropped) throw new Error(`The sound cannot be kept: ${dropped.reason}`);
  return conversion;
}
