import { randomUUID } from 'node:crypto';

import { APP_GROUP, copyOf, disk, type StoredFile, writeFile } from './disk';
import { bringToFront, isAndroid } from './lifecycle';
import { openLink } from './links';
import { USERS_VIDEO } from './pickers';
import { nativeEvents, phoneState, processState } from './state';

const events = nativeEvents();
// Android keeps the share in memory until it is read. iOS keeps it in the app group until it is cleared.
const kept = (isAndroid ? processState : phoneState)(() => ({ share: null as unknown }));

export const ExpoShareIntentModule = {
  ...events,
  async getShareIntent(link: string) {
    await Promise.resolve();
    const value = kept.share;
    if (isAndroid) kept.share = null;
    if (value && (isAndroid || link.endsWith('#media'))) events.emit('onChange', { value });
  },
  clearShareIntent: () => void (kept.share = null),
};

/** A share as SharePreparer.kt leaves it. The library announces it only to an activity that exists already. */
export function shareAddresses(addresses: string[], { activityExists = true } = {}) {
  kept.share = { type: 'text', text: addresses.join('\n'), meta: { title: null } };
  if (activityExists) events.emit('onChange', { value: kept.share });
  bringToFront();
}

export function shareVideo(video: StoredFile) {
  if (isAndroid) {
    disk.files.set(USERS_VIDEO, video);
    return shareAddresses([USERS_VIDEO]);
  }
  const path = writeFile(`${APP_GROUP}${randomUUID()}.MOV`, copyOf(video));
  const thumbnail = writeFile(`${APP_GROUP}${randomUUID()}.jpg`, { bytes: Buffer.from('PNG') });
  kept.share = JSON.stringify({ type: 'media', files: [{ path, thumbnail, mimeType: 'video/quicktime' }] });
  openLink(`shiftreel://dataUrl=shiftreelShareKey?nonce=${randomUUID()}#media`);
}
