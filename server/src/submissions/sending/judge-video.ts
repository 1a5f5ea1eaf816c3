import { formatDay, type VideoResult } from '@shiftreel/core';

import type { VideoFile } from '../../uploads/video-file.service.ts';
import { Submission } from '../submission.entity.ts';
import { refused, type Sending, type Verdict, videoStored } from './verdict.ts';

export async function judgeVideo(
  { transaction, day }: Sending,
  file: VideoFile | null,
): Promise<Verdict<VideoFile, VideoResult>> {
  if (!file) return refused('video_not_found', 'The video is not on the platform. Upload it again');

  const earlier = await transaction.findOneBy(Submission, { videoId: file.id });
  if (!earlier) return { accepted: file };
  if (earlier.day === day) return { answer: videoStored(earlier) };
  return refused('video_conflict', `This video was already sent for ${formatDay(earlier.day, 'full')}`);
}
