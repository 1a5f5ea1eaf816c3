import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { SubmissionModule } from '../submissions/submission.module.ts';
import { UploadModule } from '../uploads/upload.module.ts';
import { BriefingService } from './briefing/briefing.service.ts';
import { Courier } from './courier.ts';
import { Delivery } from './delivery.entity.ts';
import { Forwarder } from './forwarder.ts';
import { Outbox } from './outbox.ts';
import { WatchLink } from './watch/watch-link.entity.ts';
import { WatchLinkService } from './watch/watch-link.service.ts';
import { WatchVideoController } from './watch/watch-video.controller.ts';
import { WatchController } from './watch/watch.controller.ts';

/** Submission → forwarder → outbox → courier → the manager's mail → the watch page. */
@Module({
  imports: [TypeOrmModule.forFeature([Delivery, WatchLink]), SubmissionModule, UploadModule],
  controllers: [WatchController, WatchVideoController],
  providers: [Forwarder, Outbox, Courier, BriefingService, WatchLinkService],
})
export class DeliveryModule {}
