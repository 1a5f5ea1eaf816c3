import type { Storage } from '../device/Storage';

/** Returns the records under `prefix` by id. Invalid JSON is skipped, so one corrupt value cannot block the app. */
export async function readRecords<Value>(storage: Storage, prefix: string): Promise<Record<string, Value>> {
  const records: Record<string, Value> = {};
  for (const [key, json] of await storage.entries(prefix)) {
    try {
      records[key.slice(prefix.length)] = JSON.parse(json) as Value;
    } catch {
      // The corrupt value stays in storage until its key is written again.
    }
  }
  return records;
}
