import type {
  ByteRange,
  Commit,
  Day,
  DayRange,
  Exchange,
  Profile,
  Project,
  ReportInForce,
  SendRequest,
  SendResult,
  Session,
  SubmittedDay,
  SubmittedItem,
} from '@shiftreel/core';

import type { FileName } from '../device/Files';

export interface AuthApi {
  /** Rejects when the platform is out of reach, so that nobody is sent to a page that cannot load. */
  confirmationPage: (challenge: string) => Promise<string>;
  exchange: (exchange: Exchange) => Promise<Session>;
  signOut: (token: string) => Promise<void>;
}

export interface DayCommits {
  commits: Commit[];
  /** Repositories that could not be fetched, whose newest commits may be missing. */
  staleRepositories: string[];
}

export interface PlatformApi {
  profile: () => Promise<Profile>;
  projects: () => Promise<Project[]>;
  commits: (date: Day, options: { refresh: boolean }) => Promise<DayCommits>;
  days: (range: DayRange) => Promise<SubmittedDay[]>;
  submitted: (date: Day) => Promise<SubmittedItem[]>;
  reportInForce: (date: Day) => Promise<ReportInForce>;
  /** Resolves only with a result for every item in the request. */
  send: (date: Day, request: SendRequest, signal: AbortSignal) => Promise<SendResult>;
}

export interface UploadPosition {
  offset: number;
  /** Set once the platform holds the whole video. */
  platformFileId: string | null;
}

export interface Chunk {
  file: FileName;
  range: ByteRange;
  onProgress: (sentBytes: number) => void;
}

export interface UploadApi {
  /** Resolves to the session's address. */
  open: (sizeBytes: number, signal: AbortSignal) => Promise<string>;
  position: (sessionUrl: string, signal: AbortSignal) => Promise<UploadPosition>;
  append: (sessionUrl: string, chunk: Chunk, signal: AbortSignal) => Promise<UploadPosition>;
  cancel: (sessionUrl: string, signal: AbortSignal) => Promise<void>;
}

export interface Credentials {
  token: string;
  /** Called when the platform no longer accepts the token. */
  onRejected?: () => void;
}

/** Every call rejects with an ApiError. */
export interface Backend {
  auth: AuthApi;
  signedInAs: (credentials: Credentials) => { platform: PlatformApi; uploads: UploadApi };
}
