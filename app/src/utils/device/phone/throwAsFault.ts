import { DeviceError, type DeviceFault } from '../DeviceError';

/** The libraries pass on the system's own words: an errno on Android, an NSError on iOS. */
const SIGNS: [DeviceFault, RegExp][] = [
  ['noSpace', /ENOSPC|No space left|enough space|Code=(640|-11807)\b/],
  ['interrupted', /Code=-11847\b/],
  ['notVideo', /Failed to extract metadata from video|Failed to read the video size/],
];

/** Rethrows a native failure, as a DeviceError where the app has an answer to it. */
export function throwAsFault(error: unknown): never {
  const [fault] = SIGNS.find(([, sign]) => sign.test(String(error))) ?? [];
  throw fault ? new DeviceError(fault, { cause: error }) : error;
}
