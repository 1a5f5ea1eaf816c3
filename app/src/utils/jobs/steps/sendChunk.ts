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

/** Sends the next span of the file, and gives up on it when it stalls or its connection is gone. */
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

  return withScope(task.signal, (link) => {
    const dropIfHeld = (): void => {
      if (mustHoldForWifi(task)) link.abort();
    };
    const dropIfWatched = (): void => {
      if (watchesTransfers(device)) link.abort();
    };
    dropIfHeld();
    onAbort(link.signal, task.preferences.subscribe(dropIfHeld), device.connection.subscribe(dropIfWatched));

    return watchForStall(
      {
        background: device.background,
        signal: link.signal,
        limitMs: stallLimitMs,
        expectsProgress: () => watchesTransfers(device),
        onStall: () => new StalledChunk(),
      },
      (signal, alive) => {
        const onProgress = (sentBytes: number): void => {
          alive();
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
