import {
  choiceCovering,
  type Encoding,
  formatSize,
  freeSpaceNeeded,
  FULL_HD_SHORT_SIDE,
  limitShortSide,
  planRetry,
  targetThatFits,
} from '@shiftreel/core';

import { until } from '../../async/until';
import { deviceFaultOf } from '../../device/DeviceError';
import type { VideoFacts } from '../../device/Encoder';
import { filesOf } from '../../videos/KeptVideo';
import { JobError, type JobFailure, lackOfSpace, retryable } from '../JobFailure';
import type { JobEvent } from '../reduceJob';
import { record, type Task } from '../Task';
import type { VideoJob } from '../VideoJob';
import { WAITS } from '../waits';
import { encodeVideo } from './encodeVideo';
import { releaseForUpload, requireFile } from './releaseForUpload';

/** Keeps an encoder that is interrupted at every start, as during a call, from spinning. */
const PAUSE_AFTER_INTERRUPTION_MS = 1000;

/** One encode. It leaves the job Compressed, or Queued with what the next encode must do differently. */
export async function compressVideo(task: Task, job: VideoJob, encoding: Encoding): Promise<void> {
  await getReady(task, job);
  await record(task, { type: 'started' });

  let output: VideoFacts;
  try {
    output = await encodeVideo(task, job.source, encoding);
  } catch (error) {
    await record(task, await recoveryFrom(error, task, encoding));
    return;
  }

  if (output.bytes <= job.plan.targetBytes) await releaseForUpload(task, filesOf(job.id).output, output);
  else await record(task, secondTry(job, encoding, output.bytes));
}

async function getReady(task: Task, job: VideoJob): Promise<void> {
  const { encoder, files, onScreen } = task.device;
  if (encoder.needsScreen && !onScreen.getState()) {
    task.progress.wait(task.key, WAITS.screen);
    await until(onScreen.getState, [onScreen], task.signal);
  }
  task.progress.wait(task.key, null);

  const { source, output } = filesOf(job.id);
  await requireFile(task, source, job.source.bytes);
  await files.remove(output);
  const neededBytes = freeSpaceNeeded(job.plan.targetBytes, encoder.outputCopies);
  const freeBytes = await files.freeBytes();
  if (freeBytes < neededBytes) throw new JobError(retryable(lackOfSpace(neededBytes, freeBytes)));
}

async function recoveryFrom(error: unknown, task: Task, encoding: Encoding): Promise<JobEvent> {
  if (task.signal.aborted || error instanceof JobError || deviceFaultOf(error) === 'noSpace') throw error;
  if (deviceFaultOf(error) === 'interrupted') {
    await task.device.background.wait(PAUSE_AFTER_INTERRUPTION_MS, task.signal);
    return { type: 'interrupted' };
  }
  // Many phones record 4K but cannot encode it while decoding it.
  if (Math.min(encoding.width, encoding.height) <= FULL_HD_SHORT_SIDE) throw error;
  return { type: 'scaledDown', encoding: { ...encoding, ...limitShortSide(encoding, FULL_HD_SHORT_SIDE) } };
}

function secondTry(job: VideoJob, encoding: Encoding, outputBytes: number): JobEvent {
  if (job.overshootBytes !== null)
    throw new JobError(tooLarge(job, Math.max(job.overshootBytes, outputBytes)));
  const { targetBytes } = job.plan;
  return {
    type: 'overshot',
    outputBytes,
    encoding: planRetry(job.source, { encoding, outputBytes, targetBytes }),
  };
}

function tooLarge({ source, plan }: VideoJob, largestOutputBytes: number): JobFailure {
  const message = `This video won't compress to ${formatSize(plan.targetBytes)}`;
  const fittingBytes = targetThatFits(source, largestOutputBytes);
  return fittingBytes === null
    ? { remedy: 'pickAgain', message: `${message}. Pick a shorter one` }
    : { remedy: 'resize', message, choice: choiceCovering(fittingBytes, plan.choice.mode, source.bytes) };
}
