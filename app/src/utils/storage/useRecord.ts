import { useStore } from 'zustand';

import type { Watchable } from '../device/Watchable';
import type { Records } from './RecordStore';

/** Redraws only when this one record changes. */
export function useRecord<Value>(records: Watchable<Records<Value>>, id: string): Value | undefined {
  return useStore(records, (all) => all[id]);
}
