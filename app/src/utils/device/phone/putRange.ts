import type { HttpReply, RangeRequest } from '../Transport';
import { copyRange } from './copyRange';
import type { Delay } from './System';
import { unlessAborted } from './unlessAborted';

export async function putRange(request: RangeRequest, delay: Delay): Promise<HttpReply> {
  const { url, headers, range, signal, onProgress } = request;
  const part = await copyRange(request, delay);
  const task = part.createUploadTask(url, { httpMethod: 'PUT', headers, sessionType: 'background' });

  let sentBytes = 0;
  // The `onProgress` option would claim all bytes after any reply, an early refusal included.
  const progress = task.addListener('progress', ({ bytesSent }) => {
    sentBytes = bytesSent;
    onProgress(bytesSent);
  });
  // A task that is cancelled first refuses to start.
  if (signal.aborted) task.cancel();
  // iOS crashes on a file that is gone when the transfer starts, so only the transfer's end removes it.
  const transfer = task.uploadAsync().finally(() => part.delete());

  try {
    const reply = await unlessAborted(transfer, signal);
    return { ...reply, headers: lowerCaseNames(reply.headers) };
  } finally {
    progress.remove();
    // Cancelling a transfer just as it completes can crash iOS.
    if (sentBytes < range.end - range.start) task.cancel();
  }
}

function lowerCaseNames(headers: Record<string, string>): HttpReply['headers'] {
  return Object.fromEntries(Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]));
}
