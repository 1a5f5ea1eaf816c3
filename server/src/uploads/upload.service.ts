import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { PLATFORM_LIMIT_BYTES } from '@shiftreel/core';
import { Not, Repository } from 'typeorm';

import { Log } from '../logging/log.ts';
import { makeRoomForUpload } from './open-upload-limit.ts';
import { probeVideo } from './probe-video.ts';
import { VideoMissingError, VideoStore } from './stores/video-store.ts';
import { enter, Upload } from './upload.entity.ts';
import { type HeldUpload, type UploadAddress, UploadFence } from './upload-fence.ts';
import { type Chunk, UploadReceiver } from './upload-receiver.ts';
import { notAVideo, tooLarge, uploadGone } from './upload-refusals.ts';
import { UploadSweeper } from './upload-sweeper.ts';

export interface Progress {
  offset: number;
  /** Set once the upload has proved to be a whole video. */
  fileId?: string;
}

@Injectable()
export class UploadService {
  constructor(
    @InjectRepository(Upload) private readonly uploads: Repository<Upload>,
    private readonly store: VideoStore,
    private readonly fence: UploadFence,
    private readonly receiver: UploadReceiver,
    private readonly sweeper: UploadSweeper,
    private readonly log: Log,
  ) {}

  async create(ownerId: string, sizeBytes: number): Promise<string> {
    if (sizeBytes > PLATFORM_LIMIT_BYTES) throw tooLarge();
    const id = randomUUID();
    const storeKey = await this.store.create();
    try {
      await this.uploads.manager.transaction(async (transaction) => {
        await makeRoomForUpload(transaction, ownerId);
        await transaction.insert(Upload, { id, ownerId, sizeBytes, storeKey });
      });
      return id;
    } catch (error) {
      await this.store.remove(storeKey);
      throw error;
    }
  }

  async progress(address: UploadAddress): Promise<Progress> {
    return progressOf(await this.fence.takeOver(address, 'none'));
  }

  async append(address: UploadAddress, chunk: Chunk): Promise<Progress> {
    const upload = await this.fence.takeOver(address, 'writing');
    try {
      const offset = await this.receiver.receive(upload, chunk);
      if (offset !== null && offset < upload.sizeBytes) return { offset };
      if (offset !== null && upload.state === 'open') await this.finish(upload);
    } catch (err) {
      if (!(err instanceof VideoMissingError)) throw err;
      // Retrying could never succeed, whereas a session that is gone makes the client start over.
      this.log.warn({ err, uploadId: upload.id }, 'The store has lost an open upload');
      await this.sweeper.discard({ id: upload.id, state: 'open' });
    }
    return this.outcomeOf(upload.id);
  }

  /** A video that was already sent stays. */
  async cancel(address: UploadAddress): Promise<void> {
    if (!(await this.uploads.existsBy(address))) throw uploadGone();
    await this.sweeper.discard({ ...address, state: Not('sent') });
  }

  private async finish({ id, storeKey, sizeBytes }: HeldUpload): Promise<void> {
    await this.store.finish(storeKey);
    const video = await probeVideo(this.store, storeKey, sizeBytes);
    const verdict = { ...enter(video ? 'finished' : 'rejected'), video };
    const { affected } = await this.uploads.update({ id, state: 'open' }, verdict);
    if (affected && !video) await this.store.remove(storeKey);
  }

  /** Read afresh, because another request may have moved, finished or cancelled the upload meanwhile. */
  private async outcomeOf(id: string): Promise<Progress> {
    const upload = await this.uploads.findOneBy({ id, state: Not('discarded') });
    if (!upload) throw uploadGone();
    if (upload.state === 'rejected') throw notAVideo();
    return progressOf(upload);
  }
}

/**
 * The last byte counts only once the video is accepted. A client that missed a rejection, or whose server died
 * before the verdict, thus sends that byte again and hears the verdict.
 */
function progressOf({ id, state, sizeBytes, storedBytes }: HeldUpload): Progress {
  if (state === 'finished' || state === 'sent') return { offset: sizeBytes, fileId: id };
  return { offset: Math.min(storedBytes, sizeBytes - 1) };
}
