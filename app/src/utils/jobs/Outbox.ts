import type { Day, ReportContent, SendRequest } from '@shiftreel/core';

import type { RecordStore } from '../storage/RecordStore';
import type { KeptVideo } from '../videos/KeptVideo';
import { planJob } from './planJob';
import { type JobEvent, reduceJob } from './reduceJob';
import { dueRequest, reportGoesWithVideo, type SendIntent } from './SendIntent';
import { isUnderWay, type JobPlan, jobOfDay, type VideoJob } from './VideoJob';

/** All that the user has asked for and that is not done yet. It only stores: the runner does the work. */
export class Outbox {
  constructor(
    readonly jobs: RecordStore<VideoJob>,
    readonly intents: RecordStore<SendIntent>,
  ) {}

  jobOf(date: Day): VideoJob | undefined {
    return jobOfDay(this.jobs.getState(), date);
  }

  dueOn(date: Day): SendRequest | null {
    return dueRequest(this.intents.get(date), this.jobOf(date));
  }

  dueDates(): Day[] {
    return Object.keys(this.intents.getState()).filter((date) => this.dueOn(date));
  }

  /** Replaces the day's job, if it has one. */
  async start(date: Day, source: KeptVideo, plan: JobPlan): Promise<void> {
    const { id } = source;
    if (this.jobs.get(id)) return;
    await Promise.all([
      this.clearJob(date),
      this.jobs.put(id, {
        id,
        date,
        createdAt: Date.now(),
        source,
        plan,
        overshootBytes: null,
        stage: { state: 'Queued' },
      }),
    ]);
  }

  /** Takes the remedy that the day's failed job offers. */
  async retry(date: Day): Promise<void> {
    const job = this.jobOf(date);
    if (job?.stage.state !== 'Failed') return;
    const { failure } = job.stage;
    const plan = failure.remedy === 'resize' ? planJob(job.source, failure.choice).plan : undefined;
    await this.dispatch(job.id, plan ? { type: 'resized', plan } : { type: 'retried' });
  }

  /** Adds to what already waits for that day, so pressing Send twice changes nothing. */
  async send(date: Day, items: { video: boolean; report: ReportContent | null }): Promise<void> {
    const waiting = this.intents.get(date);
    await this.intents.put(date, {
      date,
      jobId: (items.video ? this.jobOf(date)?.id : waiting?.jobId) ?? null,
      report: items.report ?? waiting?.report ?? null,
      reportWaitsForVideo: waiting?.report ? waiting.reportWaitsForVideo : true,
    });
  }

  async sendReportNow(date: Day): Promise<void> {
    await this.amendIntent(date, { reportWaitsForVideo: false });
  }

  /** Takes Send back, and lets the job run on. */
  async withdraw(date: Day): Promise<void> {
    await this.intents.remove(date);
  }

  /** Stops the day's job and takes Send back, for the report too unless it is to go alone. */
  async cancel(date: Day, { sendReport = false } = {}): Promise<void> {
    const job = this.jobOf(date);
    // The intent goes first: were the app killed in between, a report left without its video would be sent.
    await Promise.all([
      sendReport ? this.amendIntent(date, { jobId: null }) : this.withdraw(date),
      job && this.dispatch(job.id, { type: 'cancelled' }),
    ]);
  }

  /** Takes back only a report that was to go with the video. */
  cancelVideo(date: Day): Promise<void> {
    return this.cancel(date, { sendReport: !reportGoesWithVideo(this.intents.get(date), this.jobOf(date)) });
  }

  /** The notification's Cancel. It spares a video that merely rests on that day while the report is sent alone. */
  stopActivity(date: Day): Promise<void> {
    const job = this.jobOf(date);
    const isActive = isUnderWay(job) || this.dueOn(date)?.videoFileId !== undefined;
    return isActive ? this.cancel(date) : this.withdraw(date);
  }

  /** Resolves to false when the change could not be stored. */
  async dispatch(jobId: string, event: JobEvent): Promise<boolean> {
    const job = this.jobs.get(jobId);
    if (!job) return true;
    const next = reduceJob(job, event);
    return next === job || this.jobs.put(jobId, next);
  }

  /** Drops the intent once nothing is left of it. */
  async amendIntent(date: Day, change: Partial<SendIntent>): Promise<void> {
    const intent = this.intents.get(date);
    if (!intent) return;
    const next = { ...intent, ...change };
    await ((next.jobId ?? next.report) ? this.intents.put(date, next) : this.intents.remove(date));
  }

  private async clearJob(date: Day): Promise<void> {
    const job = this.jobOf(date);
    if (job) await (job.stage.state === 'Attached' ? this.jobs.remove(job.id) : this.cancelVideo(date));
  }
}
