import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { UPLOAD_LIFETIME_MS } from '@shiftreel/core';
import { type FindOperator, type FindOptionsWhere, IsNull, LessThan, Not, Repository } from 'typeorm';

import { Log } from '../logging/log.ts';
import { Queue } from '../queue/queue.ts';
import { Settings } from '../settings/settings.ts';
import { VideoStore } from './stores/video-store.ts';
import { enter, Upload } from './upload.entity.ts';

const DAY_MS = 24 * 60 * 60 * 1000;

const olderThan = (ms: number): FindOperator<Date> => LessThan(new Date(Date.now() - ms));

/** Frees space. A row goes only after its bytes, so the next sweep completes whatever was interrupted. */
@Injectable()
export class UploadSweeper implements OnModuleInit {
  constructor(
    @InjectRepository(Upload) private readonly uploads: Repository<Upload>,
    private readonly store: VideoStore,
    private readonly settings: Settings,
    private readonly queue: Queue,
    private readonly log: Log,
  ) {}

  onModuleInit(): void {
    this.queue.schedule('sweep-uploads', '17 * * * *', ({ signal }) => this.sweep(signal));
  }

  /** The state changes first, so that a send which races with this either wins or finds no file. */
  async discard(which: FindOptionsWhere<Upload> & Pick<Upload, 'id'>): Promise<void> {
    await this.uploads.update(which, enter('discarded'));
    const discarded = await this.uploads.findOneBy({ id: which.id, state: 'discarded' });
    if (discarded) await this.free(discarded);
  }

  private async sweep(signal: AbortSignal): Promise<void> {
    await this.uploads.update(
      { state: Not('sent'), stateChangedAt: olderThan(UPLOAD_LIFETIME_MS) },
      enter('discarded'),
    );
    const discarded = await this.uploads.findBy({ state: 'discarded' });
    for (const upload of [...discarded, ...(await this.findPastRetention())]) {
      if (signal.aborted) return;
      await this.free(upload);
    }
  }

  private async findPastRetention(): Promise<Upload[]> {
    const days = this.settings.videoRetentionDays;
    if (days === null) return [];
    return this.uploads.findBy({
      state: 'sent',
      stateChangedAt: olderThan(days * DAY_MS),
      removedAt: IsNull(),
    });
  }

  private async free({ id, state, storeKey }: Upload): Promise<void> {
    try {
      await this.store.remove(storeKey);
    } catch (err) {
      this.log.warn({ err, uploadId: id }, 'Could not remove a video; the next sweep tries again');
      return;
    }
    if (state === 'sent') await this.uploads.update(id, { removedAt: new Date() });
    else await this.uploads.delete(id);
  }
}
