import type { TestApp } from '../stand-ins/TestApp.ts';
import type { Call, NetworkFault } from './schedule.ts';

export interface Received {
  videos: { date: string; bytes: Buffer }[];
  reports: { date: string; description: string }[];
}

/** The platform that a schedule runs against: the stand-in, or the real server. */
export interface World {
  app: TestApp;
  signIn(user: 'employee' | 'colleague'): Promise<void>;
  failNext(fault: NetworkFault, call: Call): void;
  setReachable(isReachable: boolean): void;
  /** Drops the faults that have not struck yet. */
  heal(): void;
  expireUploads(): Promise<void>;
  endSessions(): Promise<void>;
  received(user: 'employee' | 'colleague'): Promise<Received>;
  /** How many uploads hold bytes without having been sent. */
  leftoverUploads(): Promise<number>;
}
