import type { Day, ReportContent, SendRequest } from '@shiftreel/core';

import { isSendable, isUnderWay, type VideoJob } from './VideoJob';

/** A press of Send, stored until the platform has answered for each item. */
export interface SendIntent {
  date: Day;
  /** Stays through a failure of the job, so that a retry sends the video by itself. */
  jobId: string | null;
  /** As it was when Send was pressed. */
  report: ReportContent | null;
  reportWaitsForVideo: boolean;
}

export function carriesVideo(intent: SendIntent | undefined, job: VideoJob | undefined): boolean {
  return isSendable(job) && intent?.jobId === job?.id;
}

/** False for a report that goes by itself, whatever becomes of the video. */
export function reportGoesWithVideo(intent: SendIntent | undefined, job: VideoJob | undefined): boolean {
  return Boolean(intent?.report && intent.reportWaitsForVideo) && carriesVideo(intent, job);
}

/** What can go now. Null while the intent waits for its video, or has nothing left that could go. */
export function dueRequest(intent: SendIntent | undefined, job: VideoJob | undefined): SendRequest | null {
  if (!intent) return null;
  const video = job?.id === intent.jobId ? job : undefined;
  if (isUnderWay(video) && intent.reportWaitsForVideo) return null;

  const videoFileId = video?.stage.state === 'Uploaded' ? video.stage.platformFileId : undefined;
  const report = intent.report ?? undefined;
  return (videoFileId ?? report) ? { videoFileId, report } : null;
}
