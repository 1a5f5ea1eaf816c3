import type { Day, Session } from '@shiftreel/core';
import { createStore } from 'zustand/vanilla';

import type { Device } from '../device/Device';
import type { OfferedVideo, PickerSource } from '../device/VideoPicker';
import type { Watchable } from '../device/Watchable';
import { readRecordsOfAllUsers } from '../storage/readRecordsOfAllUsers';
import type { RecordStore } from '../storage/RecordStore';
import { acquireCopyLock, waitForCopyLockRelease } from './copyLock';
import type { HeldVideo } from './HeldVideo';
import { COPY_CUT_OFF, type IntakeProblem, intakeProblemFor } from './IntakeProblem';
import { keepVideo } from './keepVideo';
import { filesOf, type KeptVideo } from './KeptVideo';
import { removeFiles } from './removeFiles';
import { hasExpired } from './sweepFiles';

/** Takes videos in from the picker and the share sheet, and holds the latest through sign-in and restarts. */
export class VideoIntake {
  readonly problem = createStore<IntakeProblem | null>(() => null);
  private keeping: Promise<void> = Promise.resolve();

  constructor(
    private readonly device: Device,
    readonly held: RecordStore<HeldVideo>,
    private readonly session: Watchable<Session | null | undefined>,
  ) {}

  async load(): Promise<void> {
    await this.held.load();
    await this.held.prune(({ heldAt }) => hasExpired(heldAt));
    // After a kill in mid hand-over the files are the job's, and discarding them would ruin it.
    const jobs = await readRecordsOfAllUsers<{ id: string }>(this.device.storage, 'jobs');
    await this.held.prune(({ id }) => jobs.some((job) => job.id === id));
    for (const { id, isStored } of this.held.all()) {
      if (!isStored) void this.discardIfInterrupted(id);
    }
  }

  start(): void {
    this.claimUnowned();
    this.session.subscribe(() => this.claimUnowned());
    this.device.picker.onShared(([first, ...others]) => this.hold(first, null, others.length));
  }

  /** Resolves to whether a video was picked, without waiting for it to be read. */
  async pick(source: PickerSource, date: Day): Promise<boolean> {
    try {
      const offered = await this.device.picker.pick(source);
      if (offered) this.hold(offered, date, 0);
      return offered !== null;
    } catch (error) {
      this.problem.setState(intakeProblemFor(error), true);
      return false;
    }
  }

  async setDate(date: Day): Promise<void> {
    const current = this.current();
    if (current) await this.amend(current.id, { date });
  }

  /** Waits for the copy, then makes it `startJob`'s in one move. False if it proved unusable. */
  async handOver(startJob: (video: KeptVideo) => Promise<void>): Promise<boolean> {
    const id = this.current()?.id;
    await this.keeping;
    const current = this.current();
    if (!current?.video || !current.isStored || current.id !== id) return false;
    await Promise.all([startJob(current.video), this.held.remove(current.id)]);
    return true;
  }

  async discard(): Promise<void> {
    const current = this.current();
    if (current) await this.drop(current.id);
  }

  dismissProblem(): void {
    this.problem.setState(null, true);
  }

  /** An interrupted copy cannot resume, because the picker's access grant has expired. */
  private async discardIfInterrupted(id: string): Promise<void> {
    // Another window may still be copying it.
    await waitForCopyLockRelease(this.device.background, id);
    if (this.held.get(id)?.isStored !== false) return;
    this.problem.setState(COPY_CUT_OFF, true);
    await this.drop(id);
  }

  private userId(): string | null {
    return this.session.getState()?.userId ?? null;
  }

  private claimUnowned(): void {
    const ownerId = this.userId();
    const unowned = this.held.all().find((held) => held.ownerId === null);
    if (!ownerId || !unowned) return;
    void this.discard();
    void this.amend(unowned.id, { ownerId });
  }

  private current(): HeldVideo | undefined {
    return this.held.all().find(({ ownerId }) => ownerId === this.userId());
  }

  private hold(offered: OfferedVideo, date: Day | null, leftOut: number): void {
    this.dismissProblem();
    void this.discard();
    const id = this.device.randomId();
    const held = { id, heldAt: Date.now(), ownerId: this.userId(), date, leftOut };
    this.keeping = this.keep(offered, { ...held, video: null, hasThumbnail: false, isStored: false });
  }

  private async keep(offered: OfferedVideo, held: HeldVideo): Promise<void> {
    const { id } = held;
    try {
      acquireCopyLock(this.device.background, id);
      // The record comes first, or a sweep would take the files for strays.
      await this.held.put(id, held);
      await keepVideo(this.device, offered, id, (learned) => this.amend(id, learned));
    } catch (error) {
      if (this.held.get(id)) this.problem.setState(intakeProblemFor(error), true);
    }
    if (!this.held.get(id)?.isStored) await this.drop(id);
  }

  private async amend(id: string, change: Partial<HeldVideo>): Promise<void> {
    const held = this.held.get(id);
    if (held) await this.held.put(id, { ...held, ...change });
  }

  private async drop(id: string): Promise<void> {
    await this.held.remove(id);
    await removeFiles(this.device.files, Object.values(filesOf(id)));
  }
}
