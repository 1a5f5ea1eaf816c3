import { Readable } from 'node:stream';

import { Controller, Get, Param, Res, UseFilters } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';

import { Public } from '../../auth/public.decorator.ts';
import { PageErrorFilter } from '../../html/page-error.filter.ts';
import { VideoFileService } from '../../uploads/video-file.service.ts';
import { BriefingService } from '../briefing/briefing.service.ts';
import { type Disposition, dispositionOf, videoReply } from './video-reply.ts';
import { WatchLinkService } from './watch-link.service.ts';
import { linkExpired, noVideo, videoRemoved } from './watch-refusals.ts';

@Public()
@Controller('watch/:token')
@UseFilters(PageErrorFilter)
@ApiExcludeController()
export class WatchVideoController {
  constructor(
    private readonly links: WatchLinkService,
    private readonly briefings: BriefingService,
    private readonly videoFiles: VideoFileService,
  ) {}

  @Get('video')
  play(@Param('token') token: string, @Res() reply: FastifyReply): Promise<void> {
    return this.serve(token, reply, 'inline');
  }

  @Get('download')
  download(@Param('token') token: string, @Res() reply: FastifyReply): Promise<void> {
    return this.serve(token, reply, 'attachment');
  }

  private async serve(token: string, reply: FastifyReply, disposition: Disposition): Promise<void> {
    const { delivery, hasExpired } = await this.links.find(token);
    if (hasExpired) throw linkExpired();
    const video = await this.briefings.videoOf(delivery);
    if (!video) throw noVideo();
    if (video.removedAt) throw videoRemoved();

    const { status, headers, span } = videoReply(video, reply.request.headers);
    // For HEAD, Fastify would read the whole stream only to throw it away.
    const body =
      reply.request.method === 'HEAD' ? Readable.from([]) : await this.videoFiles.read(video, span);
    reply
      .status(status)
      .headers(headers)
      .header('content-disposition', dispositionOf(disposition, delivery.submission, video))
      .send(body);
  }
}
