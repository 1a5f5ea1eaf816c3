import type { Readable } from 'node:stream';

import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { Span } from '@shiftreel/core';
import { type EntityManager, Repository } from 'typeorm';
import { z } from 'zod';

import { VideoStore } from './stores/video-store.ts';
import { enter, Upload, type VideoDetails } from './upload.entity.ts';

export type VideoFile = VideoDetails & Pick<Upload, 'id' | 'sizeBytes' | 'storeKey' | 'removedAt'>;

const fileIdSchema = z.uuid();

/** Finished uploads, as the rest of the server sees them. */
@Injectable()
export class VideoFileService {
  constructor(
    @InjectRepository(Upload) private readonly uploads: Repository<Upload>,
    private readonly store: VideoStore,
  ) {}

  /**
   * Marks a finished file as sent, so that neither a cancel nor the sweep can take it. May be repeated.
   * Null when this user has no such file.
   */
  async claim(transaction: EntityManager, ownerId: string, id: string): Promise<VideoFile | null> {
    if (!fileIdSchema.safeParse(id).success) return null;
    await transaction.update(Upload, { id, ownerId, state: 'finished' }, enter('sent'));
    return toVideoFile(await transaction.findOneBy(Upload, { id, ownerId, state: 'sent' }));
  }

  async findSent(id: string): Promise<VideoFile | null> {
    return toVideoFile(await this.uploads.findOneBy({ id, state: 'sent' }));
  }

  read(file: VideoFile, span: Span): Promise<Readable> {
    return this.store.read(file.storeKey, span);
  }
}

function toVideoFile(upload: Upload | null): VideoFile | null {
  if (!upload?.video) return null;
  const { id, sizeBytes, storeKey, removedAt, video } = upload;
  return { id, sizeBytes, storeKey, removedAt, ...video };
}
