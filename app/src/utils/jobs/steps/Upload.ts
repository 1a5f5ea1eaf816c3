import { UPLOAD_LIFETIME_MS } from '@shiftreel/core';

import { ApiError, apiFaultOf } from '../../api/ApiError';
import type { UploadPosition } from '../../api/Backend';
import { until } from '../../async/until';
import { JobError, retryable } from '../JobFailure';
import { keepTrying } from '../keepTrying';
import { record, type Task } from '../Task';
import { isUnderWay, type Output, type StageOf } from '../VideoJob';
import { WAITS } from '../waits';
import { requireFile } from './releaseForUpload';
import { mustHoldForWifi, sendChunk, StalledChunk } from './sendChunk';

const STALL_LIMIT_MS = 15_000;
const LONGEST_STALL_LIMIT_MS = 240_000;
const MOST_RESTARTS = 3;

/** Takes a job from Compressed to Uploaded, storing the offset after each chunk. */
export class Upload {
  /** After a launch or a failed chunk, only the platform knows how much it has. */
  private knowsOffset = false;
  private stallLimitMs = STALL_LIMIT_MS;
  private restarts = 0;

  constructor(private readonly task: Task) {}

  async run(): Promise<void> {
    const { task } = this;
    // Each move forward ends a round of tries, so the backoff starts over for the next chunk.
    while (isUnderWay(task.outbox.jobs.get(task.key))) await keepTrying(task, () => this.moveForward());
  }

  private async moveForward(): Promise<void> {
    await this.waitForWifi();
    const stage = this.task.outbox.jobs.get(this.task.key)?.stage;
    if (stage?.state === 'Compressed') return this.openSession(stage.output);
    if (stage?.state !== 'Uploading') return;
    if (Date.now() - stage.session.openedAt > UPLOAD_LIFETIME_MS) return this.restart();

    try {
      await this.confirm(await this.nextPosition(stage), stage.output);
    } catch (error) {
      // On a slow link the system's buffers can take longer than the limit to drain, which looks like a stall.
      if (error instanceof StalledChunk)
        this.stallLimitMs = Math.min(2 * this.stallLimitMs, LONGEST_STALL_LIMIT_MS);
      if (apiFaultOf(error) !== 'gone') throw error;
      await this.restart();
    }
  }

  private async waitForWifi(): Promise<void> {
    const { task } = this;
    if (!mustHoldForWifi(task)) return;
    task.progress.wait(task.key, WAITS.wifi);
    await until(() => !mustHoldForWifi(task), [task.preferences, task.device.connection], task.signal);
    task.progress.wait(task.key, null);
  }

  private async openSession({ file, bytes }: Output): Promise<void> {
    await requireFile(this.task, file, bytes);
    const url = await this.task.uploads.open(bytes, this.task.signal);
    await record(this.task, { type: 'sessionOpened', session: { url, openedAt: Date.now() } });
    this.knowsOffset = true;
  }

  private async nextPosition(stage: StageOf<'Uploading'>): Promise<UploadPosition> {
    const hasMoved = ({ offset, platformFileId }: UploadPosition): boolean =>
      platformFileId !== null || offset !== stage.uploadedOffset;

    if (!this.knowsOffset) {
      const committed = await this.task.uploads.position(stage.session.url, this.task.signal);
      if (hasMoved(committed)) return committed;
      await this.confirm(committed, stage.output);
    }
    this.knowsOffset = false;
    if (stage.uploadedOffset < stage.output.bytes) {
      await requireFile(this.task, stage.output.file, stage.output.bytes);
      const reached = await sendChunk(this.task, stage, this.stallLimitMs);
      this.stallLimitMs = STALL_LIMIT_MS;
      if (hasMoved(reached)) return reached;
    }
    throw new ApiError('unavailable');
  }

  private async confirm({ offset, platformFileId }: UploadPosition, output: Output): Promise<void> {
    await record(
      this.task,
      platformFileId ? { type: 'uploaded', platformFileId } : { type: 'offsetConfirmed', offset },
    );
    this.knowsOffset = true;
    this.task.progress.advance(this.task.key, offset / output.bytes);
  }

  private async restart(): Promise<void> {
    await record(this.task, { type: 'sessionLost' });
    this.task.progress.clear(this.task.key);
    this.restarts += 1;
    if (this.restarts > MOST_RESTARTS) {
      throw new JobError(
        retryable('The server keeps losing this upload. If a retry fails too, tell your admin'),
      );
    }
  }
}
