import type { Storage } from '../device/Storage';
import { type Collection, prefixOf } from './prefixOf';
import { readRecords } from './readRecords';

/** A collection's stored records, of all who have used this device. Only for deciding which files are needed. */
export async function readRecordsOfAllUsers<Value>(
  storage: Storage,
  collection: Collection,
): Promise<Value[]> {
  return Object.values(await readRecords<Value>(storage, prefixOf(collection)));
}
