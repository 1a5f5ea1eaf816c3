import {
  Body,
  Controller,
  Delete,
  Head,
  Header,
  HttpCode,
  HttpStatus,
  Param,
  ParseUUIDPipe,
  Post,
  Put,
  Res,
  UseFilters,
} from '@nestjs/common';
import {
  ApiBody,
  ApiConsumes,
  ApiCreatedResponse,
  ApiHeader,
  ApiNoContentResponse,
  ApiOkResponse,
  ApiOperation,
} from '@nestjs/swagger';
import { type CreateUpload, HEADERS, type UploadedFile, type UploadSession } from '@shiftreel/core';
import { createUploadSchema, uploadedFileSchema, uploadSessionSchema } from '@shiftreel/core/wire';
import type { FastifyReply } from 'fastify';

import { CurrentUser } from '../auth/current-user.decorator.ts';
import { Settings } from '../settings/settings.ts';
import type { User } from '../users/user.entity.ts';
import { SentChunk } from './chunk.decorator.ts';
import { StoreFullFilter } from './store-full.filter.ts';
import { UploadService } from './upload.service.ts';
import type { Chunk } from './upload-receiver.ts';
import { uploadGone } from './upload-refusals.ts';

const uploadId = new ParseUUIDPipe({ exceptionFactory: uploadGone });

@Controller('uploads')
@UseFilters(StoreFullFilter)
export class UploadController {
  constructor(
    private readonly uploads: UploadService,
    private readonly settings: Settings,
  ) {}

  @Post()
  @ApiOperation({ summary: 'Open an upload session' })
  @ApiCreatedResponse({ standardSchema: uploadSessionSchema })
  async create(
    @CurrentUser() user: User,
    @Body({ schema: createUploadSchema }) { sizeBytes }: CreateUpload,
  ): Promise<UploadSession> {
    const id = await this.uploads.create(user.id, sizeBytes);
    return { uploadSessionUrl: `${this.settings.publicUrl}/uploads/${id}` };
  }

  @Put(':id')
  @ApiOperation({ summary: 'Send a range of the video' })
  @ApiConsumes('application/octet-stream')
  @ApiHeader({ name: 'Content-Range', required: true, example: 'bytes 0-8388607/20000000' })
  @ApiBody({ schema: { type: 'string', format: 'binary' } })
  @ApiNoContentResponse({ description: 'Continue at `Upload-Offset`' })
  @ApiOkResponse({ standardSchema: uploadedFileSchema })
  async append(
    @CurrentUser() user: User,
    @Param('id', uploadId) id: string,
    @SentChunk() chunk: Chunk,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<UploadedFile | undefined> {
    const { offset, fileId } = await this.uploads.append({ id, ownerId: user.id }, chunk);
    reply.status(fileId ? HttpStatus.OK : HttpStatus.NO_CONTENT).header(HEADERS.uploadOffset, offset);
    return fileId ? { platformFileId: fileId } : undefined;
  }

  @Head(':id')
  @ApiOperation({ summary: 'Ask for `Upload-Offset`, and for `Upload-File-Id` once complete' })
  @HttpCode(HttpStatus.NO_CONTENT)
  @Header('cache-control', 'no-store')
  async progress(
    @CurrentUser() user: User,
    @Param('id', uploadId) id: string,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<void> {
    const { offset, fileId } = await this.uploads.progress({ id, ownerId: user.id });
    reply.header(HEADERS.uploadOffset, offset);
    if (fileId) reply.header(HEADERS.uploadFileId, fileId);
  }

  @Delete(':id')
  @ApiOperation({ summary: 'Cancel an upload and free its space, unless it was sent' })
  @HttpCode(HttpStatus.NO_CONTENT)
  cancel(@CurrentUser() user: User, @Param('id', uploadId) id: string): Promise<void> {
    return this.uploads.cancel({ id, ownerId: user.id });
  }
}
