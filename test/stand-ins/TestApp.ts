import { setMaxListeners } from 'node:events';

import { localDay, PLATFORM_LIMIT_CHOICE, type SizeChoice } from '@shiftreel/core';

import type { Backend } from '../../app/src/utils/api/Backend.ts';
import { dayFacts } from '../../app/src/utils/days/DayFacts.ts';
import { dayStatus } from '../../app/src/utils/days/dayStatus.ts';
import { planSend } from '../../app/src/utils/days/planSend.ts';
import { sendDay } from '../../app/src/utils/days/sendDay.ts';
import type { Device } from '../../app/src/utils/device/Device.ts';
import { describeJob } from '../../app/src/utils/jobs/describeJob.ts';
import { planJob } from '../../app/src/utils/jobs/planJob.ts';
import { manualLine } from '../../app/src/utils/report/buildLines.ts';
import { createServices, type Services } from '../../app/src/utils/services/createServices.ts';
import { BackendStandIn } from './BackendStandIn.ts';
import { DeviceStandIn } from './DeviceStandIn.ts';
import { type Clock, VirtualClock } from './VirtualClock.ts';

// A session's signal has a dozen listeners, which Node takes for a leak.
setMaxListeners(20);

export const HALF_SIZE: SizeChoice = { mode: 'Percent', modeValue: 50 };
export const AS_IT_IS = PLATFORM_LIMIT_CHOICE;

/** The real app without its screens, on a stand-in phone, with what a user does as methods. */
export class TestApp {
  services: Services;

  constructor(
    readonly phone: DeviceStandIn,
    readonly clock: Clock,
    private readonly connect: (device: Device) => Backend,
  ) {}

  get workspace() {
    return this.services.workspace.getState();
  }

  async launch() {
    const device = this.phone.launch();
    const { process } = this.phone;
    const backend = this.connect(device);
    this.services = createServices(device, {
      auth: process.own({ ...backend.auth }),
      signedInAs(credentials) {
        const { platform, uploads } = backend.signedInAs(credentials);
        return { platform: process.own(platform), uploads: process.own(uploads) };
      },
    });
    await this.clock.advance(0);
  }

  async signIn(code = `employee#${this.services.device.randomId()}`) {
    void this.services.auth.signIn().then(() => this.phone.codes.post(code));
    await this.clock.advance(0);
  }

  /** Picks a video and presses Compress. Resolves to its id, or to null if it could not be taken in. */
  async addVideo(choice = HALF_SIZE, date = localDay()) {
    const { intake } = this.services;
    const { outbox } = this.workspace;
    await intake.pick('gallery', date);
    const started = await intake.handOver((video) => outbox.start(date, video, planJob(video, choice).plan));
    return started ? (outbox.jobOf(date)?.id ?? null) : null;
  }

  /** Writes a valid report of one line and marks it Ready. */
  writeReport(description = 'Planning', date = localDay()) {
    const { drafts } = this.workspace;
    const { randomId } = this.services.device;
    const blank = { id: randomId(), date, status: { state: 'Draft' as const }, lines: [], seenShas: [] };
    drafts.edit(blank, () => ({
      lines: [{ ...manualLine(randomId()), projectId: 'PAY', hours: 8, description }],
    }));
    drafts.markReady(blank);
  }

  sendPlan(date = localDay()) {
    return planSend(this.day(date), this.day(date).report);
  }

  pressSend(date = localDay()) {
    return sendDay(this.workspace, date, this.sendPlan(date));
  }

  day(date = localDay()) {
    return dayFacts(this.workspace, date);
  }

  status(date = localDay()) {
    return dayStatus(this.day(date));
  }

  /** The day's job as Day words it. */
  shownJob(date = localDay()) {
    const { job } = this.day(date);
    return describeJob(job, this.workspace.runner.progress.get(job.id));
  }
}

/** Launches the app on stand-ins alone, in virtual time. */
export async function launchApp(setUp: Partial<DeviceStandIn> = {}) {
  const clock = new VirtualClock();
  const phone = Object.assign(new DeviceStandIn(clock), setUp);
  const backend = new BackendStandIn((name) => phone.files.get(name));
  const app = new TestApp(phone, clock, () => backend);
  await app.launch();
  return { app, phone, backend, clock };
}

export async function signedInApp(setUp: Partial<DeviceStandIn> = {}) {
  const world = await launchApp(setUp);
  await world.app.signIn();
  world.backend.link.calls.length = 0;
  return world;
}
