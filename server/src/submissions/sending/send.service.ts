import { HttpStatus, Injectable } from '@nestjs/common';
import { type Day, dayIn, isFutureDay, type SendRequest, type SendResult } from '@shiftreel/core';
import { DataSource } from 'typeorm';

import { Refusal } from '../../errors/refusal.ts';
import { Queue } from '../../queue/queue.ts';
import { VideoFileService } from '../../uploads/video-file.service.ts';
import { User } from '../../users/user.entity.ts';
import { Submission } from '../submission.entity.ts';
import { FORWARD_SUBMISSIONS } from './forward-submissions.task.ts';
import { judgeReport } from './judge-report.ts';
import { judgeVideo } from './judge-video.ts';
import { storeReport } from './store-report.ts';
import { reportStored, type Sending, videoStored } from './verdict.ts';

@Injectable()
export class SendService {
  constructor(
    private readonly database: DataSource,
    private readonly videoFiles: VideoFileService,
    private readonly queue: Queue,
  ) {}

  /** One person's sends take turns, so the later of two racing requests finds its items stored. */
  async send(userId: string, day: Day, timeZone: string, request: SendRequest): Promise<SendResult> {
    if (isFutureDay(day, dayIn(timeZone))) {
      throw new Refusal(HttpStatus.BAD_REQUEST, 'future_date', 'Nothing can be sent for a future date');
    }
    return this.database.transaction(async (transaction) => {
      const user = await transaction.findOneOrFail(User, {
        where: { id: userId },
        lock: { mode: 'for_no_key_update' },
      });
      return this.takeItems({ transaction, user, day, timeZone }, request);
    });
  }

  private async takeItems(sending: Sending, request: SendRequest): Promise<SendResult> {
    const { transaction, user } = sending;
    const video = request.videoFileId
      ? await judgeVideo(sending, await this.videoFiles.claim(transaction, user.id, request.videoFileId))
      : undefined;
    const report = request.report && (await judgeReport(sending, request.report));

    const result: SendResult = { video: video?.answer, report: report?.answer };
    if (!video?.accepted && !report?.accepted) return result;

    const submission = await this.submit(sending, video?.accepted?.id ?? null);
    if (video?.accepted) result.video = videoStored(submission);
    if (report?.accepted) {
      result.report = reportStored(await storeReport(transaction, submission, report.accepted), submission);
    }
    return result;
  }

  private async submit(
    { transaction, user, day, timeZone }: Sending,
    videoId: string | null,
  ): Promise<Submission> {
    const submission = transaction.create(Submission, {
      userId: user.id,
      day,
      videoId,
      submittedAt: new Date(),
      timeZone,
    });
    await transaction.insert(Submission, submission);
    await this.queue.add(FORWARD_SUBMISSIONS, { userId: user.id }, { transaction });
    return submission;
  }
}
