import { Module, type NestModule } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyAdapter } from '@nestjs/platform-fastify';
import { TypeOrmModule } from '@nestjs/typeorm';
import type { FastifyInstance } from 'fastify';

import { UploadController } from './upload.controller.ts';
import { Upload } from './upload.entity.ts';
import { UploadService } from './upload.service.ts';
import { UploadFence } from './upload-fence.ts';
import { UploadReceiver } from './upload-receiver.ts';
import { UploadSweeper } from './upload-sweeper.ts';
import { VideoFileService } from './video-file.service.ts';

/** A chunk may take as long as it needs, but its connection is closed after this much silence. */
const IDLE_MS = 60_000;

@Module({
  imports: [TypeOrmModule.forFeature([Upload])],
  controllers: [UploadController],
  providers: [UploadService, UploadFence, UploadReceiver, UploadSweeper, VideoFileService],
  exports: [VideoFileService],
})
export class UploadModule implements NestModule {
  constructor(private readonly http: HttpAdapterHost<FastifyAdapter>) {}

  /** Hands chunks to the controller as streams. */
  configure(): void {
    this.http.httpAdapter
      .getInstance<FastifyInstance>()
      .addContentTypeParser('application/octet-stream', (_, body, done) => {
        done(null, body.setTimeout(IDLE_MS));
      });
  }
}
