import type { Encoding } from '@shiftreel/core';

import type { VideoFacts } from '../../device/Encoder';
import { filesOf, type KeptVideo } from '../../videos/KeptVideo';
import { JobError, retryable } from '../JobFailure';
import type { Task } from '../Task';
import { watchForStall } from '../watchForStall';

/** A phone reports whole percents, far apart on a long video, and nothing while it finishes the file. */
const stallLimitMs = (durationSec: number): number => (90 + durationSec / 20) * 1000;

const lengthToleranceSec = (durationSec: number): number => Math.max(1, durationSec / 100);

/** Encoders drop a track or stop early and still report success. */
function defectOf(output: VideoFacts, source: VideoFacts): string | null {
  if (Math.abs(output.durationSec - source.durationSec) > lengthToleranceSec(source.durationSec)) {
    return "The compressed video didn't come out at its full length";
  }
  return source.audioBitrate > 0 && output.audioBitrate === 0 ? 'The compressed video lost its sound' : null;
}

/** Runs the device's encoder once, and resolves only to an output with the source's picture, length and sound. */
export async function encodeVideo(task: Task, video: KeptVideo, encoding: Encoding): Promise<VideoFacts> {
  const { encoder, background, onScreen } = task.device;
  const { source, output } = filesOf(video.id);

  await watchForStall(
    {
      background,
      signal: task.signal,
      limitMs: stallLimitMs(video.durationSec),
      expectsProgress: () => !encoder.needsScreen || onScreen.getState(),
      onStall: () => new JobError(retryable('Compression stopped responding')),
    },
    (signal, alive) =>
      encoder.compress({
        source,
        output,
        encoding,
        signal,
        onProgress(fraction) {
          alive();
          task.progress.advance(task.key, fraction);
        },
      }),
  );

  const facts = await encoder.probe(output);
  const defect = defectOf(facts, video);
  if (defect) throw new JobError(retryable(defect));
  return facts;
}
