import type { Day } from '@shiftreel/core';

import type { Unsubscribe } from './Watchable';

export type Stage = 'Compressing' | 'Uploading' | 'Sending';

/** What the progress notification shows. */
export interface Activity {
  date: Day;
  stage: Stage;
  /** A whole number. Null when the stage has no measure. */
  percent: number | null;
  /** True when the work cannot go on until the user opens the app. */
  needsUser: boolean;
  title: string;
  text: string;
}

export interface NotificationAction {
  type: 'open' | 'cancel';
  date: Day;
}

export interface Background {
  /** A delay that also ends while JS timers are frozen. Resolves early on abort. */
  wait: (ms: number, signal: AbortSignal) => Promise<void>;
  /** Shows the activity and keeps the app alive, until given null. A refusal by the system is not an error. */
  show: (activity: Activity | null) => void;
  /** Each tap is reported once, also one that launched the app before anybody listened. */
  onAction: (listener: (action: NotificationAction) => void) => Unsubscribe;
  /** Names the work to run when the system wakes the app without a screen. */
  onWake: (work: () => Promise<void>) => void;
  /** Runs `work` once no other window of the app runs work of this name. Rejects if aborted before that. */
  exclusively: (name: string, signal: AbortSignal, work: () => Promise<void>) => Promise<void>;
}
