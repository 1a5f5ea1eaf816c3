import { ApiError } from '../../api/ApiError';
import type { UploadPosition } from '../../api/Backend';
import { onAbort } from '../../async/onAbort';
import { withScope } from '../../async/withScope';
import { type Task, watchesTransfers } from '../Task';
import type { StageOf } from '../VideoJob';
import { watchForStall } from '../watchForStall';

export function mustHoldForWifi({ device, preferences }: Task): boolean {
  return device.canHoldForWifi && preferences.getState().wifiOnly && device.connection.getState() !== 'wifi';
}

/** Sends the next span of the file, and aborts the request on a stall, a restart or a network change. */
export function sendChunk(
  task: Task,
  stage: StageOf<'Uploading'>,
  stallLimitMs: number,
): Promise<UploadPosition> {
  const { device } = task;
  const { session, output, uploadedOffset: start } = stage;
  const range = {
    start,
    end: Math.min(start + device.transport.spanBytes, output.bytes),
    total: output.bytes,
  };

  return withScope(task.signal, (request) => {
    const abortIfWifiRequired = (): void => {
      if (mustHoldForWifi(task)) request.abort();
    };
    const abortUnlessSuspended = (): void => {
      if (watchesTransfers(device)) request.abort();
    };
    abortIfWifiRequired();
    onAbort(
      request.signal,
      task.preferences.subscribe(abortIfWifiRequired),
      device.connection.subscribe(abortUnlessSuspended),
    );

    return watchForStall(
      {
        background: device.background,
        signal: request.signal,
        limitMs: stallLimitMs,
        expectsProgress: () => watchesTransfers(device),
        onStall: () => new StalledChunk(),
      },
      (signal, resetStallTimer) => {
        let previousSentBytes = 0;
        const onProgress = (sentBytes: number): void => {
          // After a connection reset the OS resends the whole range. Resuming at the server's offset sends less.
          if (sentBytes < previousSentBytes) abortUnlessSuspended();
          previousSentBytes = sentBytes;
          resetStallTimer();
          task.progress.advance(task.key, (start + sentBytes) / output.bytes);
        };
        return task.uploads.append(session.url, { file: output.file, range, onProgress }, signal);
      },
    );
  });
}

export class StalledChunk extends ApiError {
  constructor() {
    super('unreachable');
  }
}
