import { setTimeout as sleep } from 'node:timers/promises';

import { Injectable } from '@nestjs/common';
import { UPLOAD_LIFETIME_MS } from '@shiftreel/core';
import { DataSource } from 'typeorm';

import type { Upload } from './upload.entity.ts';
import { uploadGone } from './upload-refusals.ts';

/** A writer commits this often, and learns then whether another request wants the session. */
export const CHECKPOINT_MS = 1000;
/** A writer that has missed its checkpoint by this time is taken for dead. */
const HANDOVER_MS = 1500;
const HANDOVER_POLL_MS = 50;

export type UploadAddress = Pick<Upload, 'id' | 'ownerId'>;
export type HeldUpload = Pick<Upload, 'id' | 'epoch' | 'state' | 'storeKey' | 'sizeBytes' | 'storedBytes'>;

const REACHABLE = `id = $1 AND owner_id = $2 AND state <> 'discarded'
  AND (state = 'sent' OR state_changed_at > now() - interval '${UPLOAD_LIFETIME_MS} ms')`;

/**
 * Lets one request at a time move a session's offset, whichever server it is on. Each step is one statement,
 * so no connection is held while bytes stream.
 */
@Injectable()
export class UploadFence {
  constructor(private readonly database: DataSource) {}

  /** Raises the epoch. A request that still writes first gets the chance to commit what it has received. */
  async takeOver(address: UploadAddress, writer: 'writing' | 'none'): Promise<HeldUpload> {
    const deadline = performance.now() + HANDOVER_MS;
    for (;;) {
      const held = await this.updateOne<HeldUpload>(
        `SET epoch = epoch + 1, writer = $3, last_used_at = now() WHERE ${REACHABLE} AND (writer = 'none' OR $4)
         RETURNING id, epoch, state, store_key "storeKey", size_bytes "sizeBytes", stored_bytes "storedBytes"`,
        [address.id, address.ownerId, writer, performance.now() >= deadline],
      );
      if (held) return held;
      await this.askToStop(address);
      await sleep(HANDOVER_POLL_MS);
    }
  }

  /** Commits a durable offset, and tells whether the writer may go on. */
  async checkpoint({ id, epoch }: HeldUpload, storedBytes: number): Promise<boolean> {
    const current = await this.updateOne<Pick<Upload, 'writer'>>(
      `SET stored_bytes = $3, last_used_at = now() WHERE id = $1 AND epoch = $2 AND state = 'open' RETURNING writer`,
      [id, epoch, storedBytes],
    );
    return current?.writer === 'writing';
  }

  /** Commits a last offset, if given. False when the session was taken over or cancelled meanwhile. */
  async release({ id, epoch }: HeldUpload, storedBytes?: number): Promise<boolean> {
    const released = await this.updateOne(
      `SET stored_bytes = coalesce($3, stored_bytes), writer = 'none' WHERE id = $1 AND epoch = $2 RETURNING id`,
      [id, epoch, storedBytes],
    );
    return released !== undefined;
  }

  private async askToStop({ id, ownerId }: UploadAddress): Promise<void> {
    const found = await this.updateOne(
      `SET writer = CASE writer WHEN 'none' THEN 'none' ELSE 'askedToStop' END WHERE ${REACHABLE} RETURNING id`,
      [id, ownerId],
    );
    if (!found) throw uploadGone();
  }

  private async updateOne<Row>(clauses: string, values: unknown[]): Promise<Row | undefined> {
    const [rows] = await this.database.query<[Row[], number]>(`UPDATE uploads ${clauses}`, values);
    return rows[0];
  }
}
