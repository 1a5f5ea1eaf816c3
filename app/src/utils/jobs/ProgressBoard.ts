import { createStore } from 'zustand/vanilla';

import type { Records } from '../storage/RecordStore';
import type { Wait } from './waits';

export interface Progress {
  /** Of the current stage, from 0 to 1. */
  fraction: number;
  secondsLeft: number | null;
  waitingFor: Wait | null;
}

export const NO_PROGRESS: Progress = { fraction: 0, secondsLeft: null, waitingFor: null };

const REDRAW_EVERY_MS = 500;
const ESTIMATE_AFTER_MS = 2000;

export const percentOf = (fraction: number): number => Math.floor(fraction * 100);

/** What running tasks are doing right now, by job id or by the date being sent. It is never stored. */
export class ProgressBoard {
  readonly state = createStore<Records<Progress>>(() => ({}));
  /** Where each task's unbroken run began, which its speed is measured from. */
  private readonly runs = new Map<string, { since: number; fraction: number; shownAt: number }>();

  /** Never moves backwards, although bytes that were cut off are sent again. */
  advance(key: string, fraction: number): void {
    const now = Date.now();
    const run = this.runs.get(key) ?? { since: now, fraction, shownAt: 0 };
    const shown = this.get(key).fraction;
    const isNews = percentOf(fraction) > percentOf(shown) || now - run.shownAt >= REDRAW_EVERY_MS;
    if (!isNews) return;

    const elapsedMs = now - run.since;
    const done = fraction - run.fraction;
    const secondsLeft =
      elapsedMs >= ESTIMATE_AFTER_MS && done > 0 ? ((1 - fraction) * elapsedMs) / done / 1000 : null;
    this.runs.set(key, { ...run, shownAt: now });
    this.state.setState({ [key]: { fraction: Math.max(shown, fraction), secondsLeft, waitingFor: null } });
  }

  wait(key: string, waitingFor: Wait | null): void {
    if (this.get(key).waitingFor === waitingFor) return;
    this.runs.delete(key);
    this.state.setState({ [key]: { ...this.get(key), secondsLeft: null, waitingFor } });
  }

  clear(key: string): void {
    this.runs.delete(key);
    this.state.setState(({ [key]: _cleared, ...others }) => others, true);
  }

  get(key: string): Progress {
    return this.state.getState()[key] ?? NO_PROGRESS;
  }
}
