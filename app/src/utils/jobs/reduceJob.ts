import type { Encoding } from '@shiftreel/core';

import type { JobFailure } from './JobFailure';
import type {
  JobPlan,
  JobStage,
  JobState,
  Output,
  ResumableStage,
  StageOf,
  UploadSession,
  VideoJob,
} from './VideoJob';

export type JobEvent =
  | { type: 'started' }
  | { type: 'interrupted' }
  | { type: 'scaledDown'; encoding: Encoding }
  | { type: 'overshot'; encoding: Encoding; outputBytes: number }
  | { type: 'compressed'; output: Output }
  | { type: 'sessionOpened'; session: UploadSession }
  | { type: 'offsetConfirmed'; offset: number }
  | { type: 'sessionLost' }
  | { type: 'uploaded'; platformFileId: string }
  | { type: 'attached' }
  | { type: 'failed'; failure: JobFailure }
  | { type: 'retried' }
  | { type: 'resized'; plan: JobPlan }
  | { type: 'cancelled' };

type Transition<Stage, Event> = (stage: Stage, event: Event, job: VideoJob) => Partial<VideoJob>;

type Transitions = {
  [State in JobState]: { [Event in JobEvent as Event['type']]?: Transition<StageOf<State>, Event> };
};

const QUEUED: ResumableStage = { state: 'Queued' };

const to = (stage: JobStage): Partial<VideoJob> => ({ stage });
const cancel = (session: UploadSession | null): Partial<VideoJob> => to({ state: 'Cancelled', session });
const fail = (resumeFrom: ResumableStage, { failure }: { failure: JobFailure }): Partial<VideoJob> =>
  to({ state: 'Failed', failure, resumeFrom });

const TRANSITIONS: Transitions = {
  Queued: {
    started: () => to({ state: 'Compressing' }),
    compressed: (_, { output }) => to({ state: 'Compressed', output }),
    failed: fail,
    cancelled: () => cancel(null),
  },
  Compressing: {
    interrupted: () => to(QUEUED),
    scaledDown: (_, { encoding }, { plan }) => ({ stage: QUEUED, plan: { ...plan, encoding } }),
    overshot: (_, { encoding, outputBytes }, { plan }) => ({
      stage: QUEUED,
      plan: { ...plan, encoding },
      overshootBytes: outputBytes,
    }),
    compressed: (_, { output }) => to({ state: 'Compressed', output }),
    failed: (_, event) => fail(QUEUED, event),
    cancelled: () => cancel(null),
  },
  Compressed: {
    sessionOpened: ({ output }, { session }) =>
      to({ state: 'Uploading', output, session, uploadedOffset: 0 }),
    failed: fail,
    cancelled: () => cancel(null),
  },
  Uploading: {
    offsetConfirmed: (stage, { offset }) => to({ ...stage, uploadedOffset: offset }),
    sessionLost: ({ output }) => to({ state: 'Compressed', output }),
    uploaded: ({ output, session }, { platformFileId }) =>
      to({ state: 'Uploaded', output, session, platformFileId }),
    failed: fail,
    cancelled: ({ session }) => cancel(session),
  },
  Uploaded: {
    attached: ({ output }) => to({ state: 'Attached', output }),
    // A retry first asks the session whether the platform still has the file.
    failed: ({ output, session }, event) =>
      fail({ state: 'Uploading', output, session, uploadedOffset: output.bytes }, event),
    cancelled: ({ session }) => cancel(session),
  },
  Failed: {
    retried: ({ resumeFrom }) => to(resumeFrom),
    resized: ({ resumeFrom }, { plan }) =>
      resumeFrom.state === 'Queued' ? { stage: QUEUED, plan, overshootBytes: null } : {},
    cancelled: ({ resumeFrom }) => cancel(resumeFrom.state === 'Uploading' ? resumeFrom.session : null),
  },
  Attached: {},
  Cancelled: {},
};

/** An event that the job's state does not allow is dropped, as those of a cancelled run must be. */
export function reduceJob(job: VideoJob, event: JobEvent): VideoJob {
  const transition = TRANSITIONS[job.stage.state][event.type] as Transition<JobStage, JobEvent> | undefined;
  return transition ? { ...job, ...transition(job.stage, event, job) } : job;
}
