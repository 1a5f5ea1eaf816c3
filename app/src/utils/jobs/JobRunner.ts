import { createStore } from 'zustand/vanilla';

import { onAbort } from '../async/onAbort';
import { Turnstile } from '../async/Turnstile';
import { until } from '../async/until';
import { filesOf } from '../videos/KeptVideo';
import { failureFor } from './JobFailure';
import { ProgressBoard } from './ProgressBoard';
import { showActivity } from './showActivity';
import { compressVideo } from './steps/compressVideo';
import { discardJob } from './steps/discardJob';
import { releaseForUpload } from './steps/releaseForUpload';
import { sendItems } from './steps/sendItems';
import { Upload } from './steps/Upload';
import type { EngineParts, Task } from './Task';

import { isUnderWay, type VideoJob } from './VideoJob';
import { WAITS } from './waits';

interface Step {
  kind: 'prepare' | 'upload' | 'discard' | 'send';
  run: (task: Task) => Promise<void>;
}

/**
 * Keeps one step running for each job and each due send in the outbox. It goes by the stored records alone,
 * so a launch, a tap and a change made in another window are all the same to it.
 */
export class JobRunner {
  readonly progress = new ProgressBoard();
  /** False while another window of the app does the work. */
  readonly inCharge = createStore<boolean>(() => false);
  private readonly nudges = createStore<number>(() => 0);
  private readonly encoder = new Turnstile();
  private readonly running = new Map<
    string,
    { kind: Step['kind']; stop: AbortController; ended: Promise<void> }
  >();

  constructor(private readonly parts: EngineParts) {}

  /** Works until `shutdown` aborts, and resolves once every step has let go. */
  async run(shutdown: AbortSignal): Promise<void> {
    const { device, outbox } = this.parts;
    const work = async (): Promise<void> => {
      const reconcile = (): void => this.reconcile(shutdown);
      this.inCharge.setState(true);
      reconcile();
      showActivity(device, outbox, this.progress, shutdown);
      onAbort(
        shutdown,
        outbox.jobs.subscribe(reconcile),
        outbox.intents.subscribe(reconcile),
        device.connection.subscribe(() => this.nudge()),
        reconcile,
      );
      await new Promise<void>((resolve) => onAbort(shutdown, () => resolve()));
      await Promise.all([...this.running.values()].map(({ ended }) => ended));
    };
    await device.background.exclusively('jobs', shutdown, work).catch((error: unknown) => {
      if (!shutdown.aborted) throw error;
    });
  }

  /** Makes whatever waits out a backoff try again now. */
  nudge(): void {
    this.nudges.setState((count) => count + 1);
  }

  /** Resolves once nothing is left that could move on by itself. */
  whenStill(signal: AbortSignal): Promise<void> {
    const { outbox } = this.parts;
    const isStill = (): boolean =>
      [
        ...outbox.jobs
          .all()
          .filter(isUnderWay)
          .map(({ id }) => id),
        ...outbox.dueDates(),
      ].every((key) => this.progress.get(key).waitingFor);
    return until(isStill, [outbox.jobs, outbox.intents, this.progress.state], signal);
  }

  private reconcile(shutdown: AbortSignal): void {
    const wanted = this.wantedSteps(shutdown);
    for (const [key, { kind, stop }] of this.running) {
      if (wanted.get(key)?.kind !== kind) stop.abort();
    }
    for (const [key, step] of wanted) {
      if (this.running.has(key)) continue;
      const stop = new AbortController();
      // Begun a tick later, so that it is listed as running before its first change brings us back here.
      const ended = Promise.resolve().then(async () => {
        if (!stop.signal.aborted) await this.perform(step, key, stop.signal);
        this.running.delete(key);
        this.reconcile(shutdown);
      });
      this.running.set(key, { kind: step.kind, stop, ended });
    }
  }

  private wantedSteps(shutdown: AbortSignal): Map<string, Step> {
    const { outbox } = this.parts;
    const steps = new Map<string, Step>();
    if (shutdown.aborted) return steps;
    for (const job of outbox.jobs.all().sort((a, b) => a.createdAt - b.createdAt)) {
      const step = this.stepFor(job);
      if (step) steps.set(job.id, step);
    }
    for (const date of outbox.dueDates()) {
      steps.set(date, { kind: 'send', run: (task) => sendItems(task, date, shutdown) });
    }
    return steps;
  }

  private stepFor(job: VideoJob): Step | null {
    const { stage } = job;
    switch (stage.state) {
      case 'Queued':
      case 'Compressing':
        return { kind: 'prepare', run: (task) => this.prepare(task, job) };
      case 'Compressed':
      case 'Uploading':
        return { kind: 'upload', run: (task) => new Upload(task).run() };
      case 'Cancelled':
        return { kind: 'discard', run: (task) => discardJob(task, stage.session) };
      case 'Uploaded':
      case 'Attached':
      case 'Failed':
        return null;
    }
  }

  private prepare(task: Task, job: VideoJob): Promise<void> {
    const { encoding } = job.plan;
    if (!encoding) return releaseForUpload(task, filesOf(job.id).source, job.source);
    if (this.encoder.isTaken()) this.progress.wait(job.id, WAITS.encoder);
    return this.encoder.pass(task.signal, () => compressVideo(task, job, encoding));
  }

  private async perform(step: Step, key: string, signal: AbortSignal): Promise<void> {
    // Cleared as the stage changes, so that one stage's 100% is never shown as the next one's.
    onAbort(signal, () => this.progress.clear(key));
    try {
      await step.run({ ...this.parts, key, signal, progress: this.progress, nudges: this.nudges });
    } catch (error) {
      if (!signal.aborted)
        await this.parts.outbox.dispatch(key, { type: 'failed', failure: failureFor(error) });
    }
    this.progress.clear(key);
  }
}
