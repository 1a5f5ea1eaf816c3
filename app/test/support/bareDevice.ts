import { createPhoneDevice } from '../../src/utils/device/phone/createPhoneDevice';
import { passUntil } from '../native/clock';
import { DOCUMENTS, type StoredFile, writeFile } from '../native/disk';

export const VIDEO = 'video.mp4';
export const VIDEO_URI = `${DOCUMENTS}videos/${VIDEO}`;

/** The phone's services without the engine, for moments too fine to reach through it. */
export function bareDevice(video: StoredFile) {
  const device = createPhoneDevice();
  writeFile(VIDEO_URI, video);
  return device;
}

export async function outcomeOf(work: Promise<unknown>) {
  let outcome;
  void Promise.allSettled([work]).then(([settled]) => (outcome = settled));
  await passUntil(() => outcome);
  return outcome;
}
