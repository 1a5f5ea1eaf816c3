import type { Storage } from '../device/Storage';
import { type Collection, prefixOf } from './prefixOf';

/** A collection's stored records, of all who have used this device. Only for deciding which files are needed. */
export async function readEverybodys<Value>(storage: Storage, collection: Collection): Promise<Value[]> {
  const entries = await storage.entries(prefixOf(collection));
  return entries.map(([, json]) => JSON.parse(json) as Value);
}
