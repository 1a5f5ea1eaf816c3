import { MB } from '@shiftreel/core';
import { type File, FileMode } from 'expo-file-system';
import {
  type AudioCodec,
  Conversion,
  Mp4OutputFormat,
  Output,
  StreamTarget,
  type StreamTargetChunk,
} from 'mediabunny';

import { withOpenFile } from '../../../videos/withOpenFile';
import type { CompressOrder } from '../../Encoder';
import type { FileName } from '../../Files';
import { type Recording, withRecording } from '../../shared/withRecording';
import { createFileSource } from '../createFileSource';
import { ownFile, scratchFile } from '../folders';
import { phoneFiles } from '../phoneFiles';
import type { Delay } from '../System';
import { throwAsFault } from '../throwAsFault';
import { unlessAborted } from '../unlessAborted';

/** Managers watch the video in a browser, so these are the codecs that Chromium plays from an MP4. */
const REMUX_CODECS: AudioCodec[] = [
  'aac',
  'mp3',
  'opus',
  'flac',
  'pcm-s16',
  'pcm-s16be',
  'pcm-s24',
  'pcm-s24be',
];
const MEASURED_PACKET_COUNT = 1000;
const WRITE_CHUNK_BYTES = 2 * MB;
const INTERLEAVE_SEC = 1;

/** Returns the bit/s that `remuxAudio` adds, or null if the file has no audio in one of `REMUX_CODECS`. */
export function measureRemuxBitrate(name: FileName): Promise<number | null> {
  return withRecordingFile(name, async ({ sound }) => {
    const codec = await sound?.getCodec();
    if (!sound || !codec || !REMUX_CODECS.includes(codec)) return null;
    return (await sound.computePacketStats(MEASURED_PACKET_COUNT)).averageBitrate;
  });
}

/** Adds the audio track of `order.source` to `order.output`, which has only video. Nothing is re-encoded. */
export async function remuxAudio(order: CompressOrder, delay: Delay): Promise<void> {
  const reportProgressAndYield = async (fraction: number): Promise<void> => {
    order.onProgress(fraction);
    // File I/O is synchronous, so this lets the JS thread handle touch events.
    await unlessAborted(delay(0), order.signal);
  };

  const remuxedFile = scratchFile();
  try {
    await withRecordingFile(order.output, (compressed) =>
      withRecordingFile(order.source, (original) =>
        writeMp4(remuxedFile, (output) =>
          copyTracks({ compressed, original, output }, reportProgressAndYield),
        ),
      ),
    );
    await remuxedFile.move(ownFile(order.output), { overwrite: true });
  } catch (error) {
    if (remuxedFile.exists) remuxedFile.delete();
    throwAsFault(error);
  }
}

function withRecordingFile<Result>(
  name: FileName,
  callback: (recording: Recording) => Promise<Result>,
): Promise<Result> {
  return withOpenFile(phoneFiles, name, (file) => withRecording(createFileSource(file), callback));
}

async function writeMp4(file: File, writeTracks: (output: Output) => Promise<void>): Promise<void> {
  file.create();
  const handle = file.open(FileMode.ReadWrite);
  try {
    const stream = new WritableStream<StreamTargetChunk>({
      write({ position, data }) {
        handle.offset = position;
        handle.writeBytes(data);
      },
    });
    await writeTracks(
      new Output({
        format: new Mp4OutputFormat({ fastStart: false }),
        target: new StreamTarget(stream, { chunked: true, chunkSize: WRITE_CHUNK_BYTES }),
      }),
    );
  } finally {
    handle.close();
  }
}

async function copyTracks(
  { compressed, original, output }: { compressed: Recording; original: Recording; output: Output },
  reportProgressAndYield: (fraction: number) => Promise<void>,
): Promise<void> {
  const options = {
    output,
    composable: true,
    tracks: 'primary',
    copy: { mode: 'forced' },
    showWarnings: false,
  } as const;
  // The compressor moves the first video frame to timestamp 0. A negative trim start restores its offset.
  const videoOffsetSec = Math.max(0, (await original.picture.getFirstTimestamp()) - original.startSec);
  const video = await Conversion.init({
    ...options,
    input: compressed.input,
    audio: { discard: true },
    trim: { start: -videoOffsetSec },
  });
  const audio = await Conversion.init({
    ...options,
    input: original.input,
    video: { discard: true },
    trim: { start: original.startSec },
  });

  await output.start();
  for (let until = INTERLEAVE_SEC; until < original.durationSec; until += INTERLEAVE_SEC) {
    await video.execute({ until });
    await audio.execute({ until });
    await reportProgressAndYield(until / original.durationSec);
  }
  await video.execute();
  await audio.execute();
  await output.finalize();
}
