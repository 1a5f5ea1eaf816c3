import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { UploadModule } from '../uploads/upload.module.ts';
import { HistoryService } from './history.service.ts';
import { StoredLine } from './report-line.entity.ts';
import { Report } from './report.entity.ts';
import { SendService } from './sending/send.service.ts';
import { SubmissionController } from './submission.controller.ts';
import { Submission } from './submission.entity.ts';

@Module({
  imports: [TypeOrmModule.forFeature([Submission, Report, StoredLine]), UploadModule],
  controllers: [SubmissionController],
  providers: [HistoryService, SendService],
  exports: [HistoryService],
})
export class SubmissionModule {}
