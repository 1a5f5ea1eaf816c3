import { addDays, localDay } from '@shiftreel/core';

import { AS_IT_IS, HALF_SIZE } from '../stand-ins/TestApp.ts';
import type { Step } from './schedule.ts';
import type { World } from './World.ts';

/** What the app has told the user about one day, and must therefore make good. */
interface Promises {
  /** The number of the last draft that it saved. */
  draft: number;
  /** The items of a Send that it stored and that was not taken back. */
  video?: string;
  report?: string;
}

/** Plays a schedule on the real app, then ends the faults and lets it finish. */
export class Simulation {
  private readonly today = localDay();
  readonly promised = new Map<string, Promises>(
    [0, 1].map((daysAgo) => [this.dateOf({ daysAgo }), { draft: 0 }]),
  );
  /** A Cancel that a full disk refused is undone by a kill, and the user then repeats it. */
  private readonly unwantedJobs = new Set<string>();
  private drafts = 0;

  constructor(private readonly world: World) {}

  async run(schedule: Step[]) {
    const { app } = this.world;
    await app.launch();
    for (const step of schedule) {
      await this.reopenApp();
      // Not awaited: a call into an app that gets killed never returns.
      if ('daysAgo' in step) void this.act(step, this.dateOf(step));
      else await this.befall(step);
      await app.clock.advance(0);
    }
    await this.finish();
  }

  private dateOf({ daysAgo }: { daysAgo: number }) {
    return addDays(this.today, -daysAgo);
  }

  private async reopenApp() {
    const { app } = this.world;
    while (!app.phone.process.isAlive || !app.workspace) {
      if (!app.phone.process.isAlive) await app.launch();
      if (app.workspace) continue;
      app.phone.isFull = false;
      await this.world.signIn('employee');
    }
  }

  private async act(step: Extract<Step, { daysAgo: number }>, date: string) {
    const { app } = this.world;
    const { outbox } = app.workspace;
    const promises = this.promised.get(date);
    const job = outbox.jobOf(date);
    if (job && app.phone.isFull && step.type === 'cancel') this.unwantedJobs.add(job.id);
    switch (step.type) {
      case 'addVideo':
        Object.assign(promises, { video: undefined, report: undefined });
        return app.addVideo(step.compress ? HALF_SIZE : AS_IT_IS, date);
      case 'writeReport': {
        const draft = ++this.drafts;
        app.writeReport(String(draft), date);
        return this.onceStored(promises, { draft });
      }
      case 'pressSend':
        return Promise.all([this.pressSend(date), step.twice && this.pressSend(date)]);
      case 'sendReportNow':
        return outbox.sendReportNow(date);
      case 'cancel':
        Object.assign(promises, { video: undefined, report: step.sendReport ? promises.report : undefined });
        return outbox.cancel(date, step);
      case 'retry':
        return outbox.retry(date);
    }
  }

  private async pressSend(date: string) {
    const { app } = this.world;
    const { enabled, label, video, report } = app.sendPlan(date);
    // This user never repeats a report on purpose, so any repeat is the app's doing.
    if (!enabled || label === 'Send again') return;
    void app.pressSend(date);
    await this.onceStored(this.promised.get(date), {
      ...(video && { video: app.day(date).job.id }),
      ...(report && { report: report.lines[0].description }),
    });
  }

  /** What replaces a promise voids it at once, but is itself promised only when it is on the disk. */
  private async onceStored(promises: Promises, added: Partial<Promises>) {
    if (added.report) promises.report = undefined;
    if (await this.world.app.services.saver.flush()) Object.assign(promises, added);
  }

  private async befall(step: Exclude<Step, { daysAgo: number }>) {
    const { world } = this;
    const { phone, clock } = world.app;
    switch (step.type) {
      case 'networkFault':
        return world.failNext(step.fault, step.call);
      case 'encoderFault':
        return phone.encoder.faults.push(step.fault);
      case 'network':
        world.setReachable(step.state === 'up');
        return phone.connection.setState(step.state === 'off' ? 'none' : 'wifi');
      case 'disk':
        return (phone.isFull = step.isFull);
      case 'expireUploads':
        return world.expireUploads();
      case 'endSession':
        return step.colleagueSignsIn ? this.lendPhone() : world.endSessions();
      case 'killApp':
        return (phone.process.stepsLeft = step.afterSteps);
      case 'wait':
        return clock.advance(step.ms);
    }
  }

  private async lendPhone() {
    const { app } = this.world;
    Object.assign(app.phone, { isFull: false }).process.stepsLeft = Infinity;
    await app.services.auth.signOut();
    await this.world.signIn('colleague');
    await app.clock.advance(10_000);
    await app.services.auth.signOut();
  }

  /** The user takes every retry on offer, until no work is left. */
  private async finish() {
    const { app } = this.world;
    await this.reopenApp();
    this.world.heal();
    Object.assign(app.phone, { isFull: false }).process.stepsLeft = Infinity;
    app.phone.encoder.faults = [];
    app.phone.connection.setState('wifi');

    for (let round = 0; round < 200; round++) {
      await this.reopenApp();
      for (const date of this.promised.keys()) {
        if (this.unwantedJobs.has(app.day(date).job?.id))
          void app.workspace.outbox.cancel(date, { sendReport: true });
        void app.workspace.outbox.retry(date);
        if (app.day(date).report?.status.state === 'Failed') void this.pressSend(date);
      }
      await app.clock.advance(5000);
      if (app.workspace && this.isAtRest()) return;
    }
    throw new Error('The app never came to rest');
  }

  private isAtRest() {
    const { outbox, drafts } = this.world.app.workspace;
    return (
      outbox.dueDates().length === 0 &&
      outbox.jobs.all().every(({ stage }) => stage.state === 'Uploaded' || stage.state === 'Attached') &&
      drafts.reports.all().every(({ status }) => status.state !== 'Failed')
    );
  }
}
