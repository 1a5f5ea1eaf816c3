import type { Day, ItemFailed, SendRequest, SendResult } from '@shiftreel/core';

import { ApiError } from '../../api/ApiError';
import { filesOf } from '../../videos/KeptVideo';
import { removeFiles } from '../../videos/removeFiles';
import { retryable } from '../JobFailure';
import { keepTrying } from '../keepTrying';
import type { Task } from '../Task';

/**
 * Sends what is due for a day. Only `shutdown` cuts a request off: after a Cancel the platform may have
 * stored it all the same, and then the user must see that it went.
 */
export function sendItems(task: Task, date: Day, shutdown: AbortSignal): Promise<void> {
  const { outbox, device } = task;

  return keepTrying(task, async () => {
    const request = outbox.dueOn(date);
    const job = outbox.jobOf(date);
    if (!request) return;
    const result = await task.platform
      .send(date, request, shutdown)
      .catch((error: unknown) => refusalOfEachItem(request, error));

    const videoBytes = job?.stage.state === 'Uploaded' ? job.stage.output.bytes : 0;
    await task.onReceipt({ date, videoBytes, report: request.report, result });

    if (request.report && outbox.intents.get(date)?.report?.id === request.report.id) {
      await outbox.amendIntent(date, { report: null });
    }
    if (!job || !result.video) return;
    if (!result.video.ok) {
      await outbox.dispatch(job.id, { type: 'failed', failure: retryable(result.video.message) });
      return;
    }
    const { source, output } = filesOf(job.id);
    // Once the job is Attached the app may be suspended at any moment, so the files go first.
    await removeFiles(device.files, [source, output]);
    await outbox.dispatch(job.id, { type: 'attached' });
    if (outbox.intents.get(date)?.jobId === job.id) await outbox.amendIntent(date, { jobId: null });
  });
}

function refusalOfEachItem({ videoFileId, report }: SendRequest, error: unknown): SendResult {
  if (!(error instanceof ApiError && error.isRefusal)) throw error;
  const failed: ItemFailed = { ok: false, code: error.fault, message: error.message };
  return { video: videoFileId ? failed : undefined, report: report ? failed : undefined };
}
