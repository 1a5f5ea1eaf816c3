import type { Day, Encoding, Resolution, SizeChoice } from '@shiftreel/core';

import type { FileName } from '../device/Files';
import type { Records } from '../storage/RecordStore';
import type { KeptVideo } from '../videos/KeptVideo';
import type { JobFailure } from './JobFailure';

/** What the user chose on Compression setup, worked out. */
export interface JobPlan {
  choice: SizeChoice;
  targetBytes: number;
  predictedBytes: number;
  /** Null when the original fits and is uploaded as it is. */
  encoding: Encoding | null;
}

/** The file to upload. It never changes once it is named here, since two encodes never give the same bytes. */
export interface Output extends Resolution {
  file: FileName;
  bytes: number;
}

export interface UploadSession {
  url: string;
  openedAt: number;
}

export type ResumableStage =
  | { state: 'Queued' }
  | { state: 'Compressed'; output: Output }
  | { state: 'Uploading'; output: Output; session: UploadSession; uploadedOffset: number };

export type JobStage =
  | ResumableStage
  | { state: 'Compressing' }
  | { state: 'Uploaded'; output: Output; session: UploadSession; platformFileId: string }
  | { state: 'Attached'; output: Output }
  | { state: 'Failed'; failure: JobFailure; resumeFrom: ResumableStage }
  /** Lasts until the files and the session are gone. */
  | { state: 'Cancelled'; session: UploadSession | null };

export type JobState = JobStage['state'];
export type StageOf<State extends JobState> = Extract<JobStage, { state: State }>;

export interface VideoJob {
  /** The id of its video. */
  id: string;
  date: Day;
  createdAt: number;
  source: KeptVideo;
  plan: JobPlan;
  /** The size of a first output that came out too large. While set, the next encode is the last. */
  overshootBytes: number | null;
  stage: JobStage;
}

const UNDER_WAY: readonly JobState[] = ['Queued', 'Compressing', 'Compressed', 'Uploading'];

export function isUnderWay(job: VideoJob | undefined): boolean {
  return job !== undefined && UNDER_WAY.includes(job.stage.state);
}

/** A video counts as ready for Send from the moment it is queued. */
export function isSendable(job: VideoJob | undefined): boolean {
  return isUnderWay(job) || job?.stage.state === 'Uploaded';
}

export function jobOfDay(jobs: Records<VideoJob>, date: Day): VideoJob | undefined {
  return Object.values(jobs).find((job) => job.date === date && job.stage.state !== 'Cancelled');
}
