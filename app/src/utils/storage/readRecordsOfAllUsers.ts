import type { Storage } from '../device/Storage';
import { type Collection, prefixOf } from './prefixOf';
import { readRecords } from './readRecords';

/** Returns the records of `collection` for every user of this device. Use it only to find files in use. */
export async function readRecordsOfAllUsers<Value>(
  storage: Storage,
  collection: Collection,
): Promise<Value[]> {
  return Object.values(await readRecords<Value>(storage, prefixOf(collection)));
}
