import type { Session } from '@shiftreel/core';
import { createStore } from 'zustand/vanilla';

import type { Backend } from '../api/Backend';
import type { Device } from '../device/Device';
import type { Watchable } from '../device/Watchable';
import type { Saver } from '../storage/Saver';
import { openWorkspace } from './openWorkspace';
import { runWorkspace } from './runWorkspace';
import type { Workspace } from './Workspace';

/** The device could not read the user's records. */
export interface OpeningFailure {
  retry: () => void;
}

/** Keeps open the workspace of whoever is signed in. The end of a session pauses its jobs where they are. */
export class WorkspaceHost {
  readonly current = createStore<Workspace | null | undefined>(() => undefined);
  readonly failure = createStore<OpeningFailure | null>(() => null);
  private lifetime = new AbortController();
  private opening: Promise<void> = Promise.resolve();
  private running: Promise<void> = Promise.resolve();

  constructor(
    private readonly device: Device,
    private readonly saver: Saver,
    private readonly connect: (token: string) => ReturnType<Backend['signedInAs']>,
  ) {}

  follow(sessions: Watchable<Session | null | undefined>): void {
    this.switchTo(sessions.getState());
    sessions.subscribe((session) => this.switchTo(session));
  }

  /** Resolves once no job can move on by itself, so that the system may put the app back to sleep. */
  async finishWork(): Promise<void> {
    await this.opening;
    const runner = this.current.getState()?.runner;
    runner?.nudge();
    // The end of the session ends the work too.
    await runner?.whenStill(this.lifetime.signal).catch(() => undefined);
  }

  private switchTo(session: Session | null | undefined): void {
    this.lifetime.abort();
    this.lifetime = new AbortController();
    this.current.setState(session === null ? null : undefined, true);
    this.failure.setState(null, true);
    if (!session) return;
    const { signal } = this.lifetime;
    this.opening = this.open(session, signal).catch(() => {
      if (!signal.aborted) this.failure.setState({ retry: () => this.switchTo(session) }, true);
    });
  }

  private async open(session: Session, signal: AbortSignal): Promise<void> {
    const { device, saver } = this;
    // The last session's encoder must be free, and its last writes stored, before the records are read.
    await this.running;
    await saver.flush();
    const workspace = await openWorkspace(
      { device, saver, session, ...this.connect(session.platformToken) },
      signal,
    );
    if (signal.aborted) return;
    this.running = runWorkspace(device, workspace, signal);
    this.current.setState(workspace, true);
  }
}
