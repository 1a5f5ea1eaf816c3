import type { EntityManager } from 'typeorm';

import { User } from '../users/user.entity.ts';
import { enter, Upload } from './upload.entity.ts';
import { tooManyOpen } from './upload-refusals.ts';

const MAX_OPEN_UPLOADS = 20;
const ABANDONED_AFTER_SEC = 120;

/**
 * A lost reply or a lost cancel leaves a session that no client will come back to. At the limit, the session with
 * the least to lose therefore makes way once it has lain idle, so that nobody is locked out until it expires.
 */
export async function makeRoomForUpload(transaction: EntityManager, ownerId: string): Promise<void> {
  // One user's requests take turns here.
  await transaction.findOne(User, {
    select: { id: true },
    where: { id: ownerId },
    lock: { mode: 'for_no_key_update' },
  });
  const open = await transaction.find(Upload, {
    select: { id: true, lastUsedAt: true },
    where: { ownerId, state: 'open' },
    order: { storedBytes: 'ASC', lastUsedAt: 'ASC' },
  });
  const [emptiest] = open;
  if (!emptiest || open.length < MAX_OPEN_UPLOADS) return;

  const idleSec = (Date.now() - emptiest.lastUsedAt.getTime()) / 1000;
  if (idleSec < ABANDONED_AFTER_SEC) throw tooManyOpen(Math.ceil(ABANDONED_AFTER_SEC - idleSec));
  await transaction.update(Upload, { id: emptiest.id, state: 'open' }, enter('discarded'));
}
