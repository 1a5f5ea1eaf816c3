import type { Day, ReportContent, SendResult } from '@shiftreel/core';

import type { PlatformApi, UploadApi } from '../api/Backend';
import type { Device } from '../device/Device';
import { DeviceError } from '../device/DeviceError';
import type { Watchable } from '../device/Watchable';
import type { Outbox } from './Outbox';
import type { ProgressBoard } from './ProgressBoard';
import type { JobEvent } from './reduceJob';

/** What was sent for a day, with the platform's answer. */
export interface Receipt {
  date: Day;
  videoBytes: number;
  report: ReportContent | undefined;
  result: SendResult;
}

export interface EngineParts {
  device: Device;
  platform: Pick<PlatformApi, 'send'>;
  uploads: UploadApi;
  outbox: Outbox;
  preferences: Watchable<{ wifiOnly: boolean }>;
  /** The intent is kept until this resolves, so the same receipt can come again after a crash. */
  onReceipt: (receipt: Receipt) => Promise<void>;
}

/** What one step works with. */
export interface Task extends EngineParts {
  /** The job's id, or the date being sent. */
  key: string;
  /** Aborts when the step is no longer wanted, or the runner stops. */
  signal: AbortSignal;
  progress: ProgressBoard;
  /** Changes when a waiting task should try again at once. */
  nudges: Watchable<number>;
}

/** A step may act only on what is stored, so a full disk ends it. */
export async function record(task: Task, event: JobEvent): Promise<void> {
  if (!(await task.outbox.dispatch(task.key, event))) throw new DeviceError('noSpace');
}

/** False while the system carries a transfer on for a suspended app: it reports nothing, and must be left alone. */
export function watchesTransfers({ transport, onScreen }: Device): boolean {
  return !transport.runBySystem || onScreen.getState();
}
