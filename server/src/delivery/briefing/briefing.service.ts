import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { In, IsNull, Repository } from 'typeorm';

import { HistoryService } from '../../submissions/history.service.ts';
import type { Report } from '../../submissions/report.entity.ts';
import type { Submission } from '../../submissions/submission.entity.ts';
import { type VideoFile, VideoFileService } from '../../uploads/video-file.service.ts';
import { Delivery } from '../delivery.entity.ts';
import type { Briefing } from './briefing.ts';

@Injectable()
export class BriefingService {
  constructor(
    @InjectRepository(Delivery) private readonly deliveries: Repository<Delivery>,
    private readonly history: HistoryService,
    private readonly videoFiles: VideoFileService,
  ) {}

  /** Just what was sent, for its mail. */
  async ofSubmission(submission: Submission): Promise<Briefing> {
    return {
      submission,
      video: submission.videoId ? await this.videoFiles.findSent(submission.videoId) : null,
      report: await this.history.findReport({ submissionId: submission.id }),
    };
  }

  /** For the watch page, where an item sent alone is joined by the day's other one if this recipient got that too. */
  async ofDelivery(delivery: Delivery): Promise<Briefing> {
    const [video, report] = await Promise.all([this.videoOf(delivery), this.reportOf(delivery)]);
    return { submission: delivery.submission, video, report };
  }

  async videoOf(delivery: Delivery): Promise<VideoFile | null> {
    const id =
      delivery.submission.videoId ??
      (await this.sameDay(delivery)).findLast(({ videoId }) => videoId)?.videoId;
    return id ? this.videoFiles.findSent(id) : null;
  }

  private async reportOf(delivery: Delivery): Promise<Report | null> {
    const own = await this.history.findReport({ submissionId: delivery.submissionId });
    if (own) return own;
    const ids = (await this.sameDay(delivery)).map(({ id }) => id);
    return this.history.findReport({ submissionId: In(ids), supersededAt: IsNull() });
  }

  private async sameDay({ recipient, submission: { userId, day } }: Delivery): Promise<Submission[]> {
    const deliveries = await this.deliveries.find({
      where: { recipient, submission: { userId, day } },
      relations: { submission: true },
      order: { submissionId: 'ASC' },
    });
    return deliveries.map(({ submission }) => submission);
  }
}
