import { formatSize, type SizeChoice } from '@shiftreel/core';

import { ApiError } from '../api/ApiError';
import { deviceFaultOf } from '../device/DeviceError';

/** Why a job stopped, and the one thing that the user can do about it. */
export type JobFailure =
  | { remedy: 'retry' | 'pickAgain'; message: string }
  | { remedy: 'resize'; message: string; choice: SizeChoice };

export class JobError extends Error {
  constructor(readonly failure: JobFailure) {
    super(failure.message);
  }
}

export const retryable = (message: string): JobFailure => ({ remedy: 'retry', message });

export const FILE_MISSING: JobFailure = {
  remedy: 'pickAgain',
  message: 'Shiftreel no longer has its copy of this video. Pick it again',
};

export function lackOfSpace(neededBytes: number, freeBytes: number): string {
  return `Not enough free space: compressing needs ${formatSize(neededBytes)}, and ${formatSize(freeBytes)} is free`;
}

export function failureFor(error: unknown): JobFailure {
  if (error instanceof JobError) return error.failure;
  if (error instanceof ApiError) {
    // The same bytes would only be turned down again.
    return { remedy: error.body?.code === 'not_a_video' ? 'pickAgain' : 'retry', message: error.message };
  }
  if (deviceFaultOf(error) === 'noSpace')
    return retryable('This device ran out of space. Free some, then retry');
  return retryable("This device couldn't prepare the video");
}
