import type { CompressionMode, SizeChoice } from '@shiftreel/core';

import type { RecordStore } from '../storage/RecordStore';
import { StoredValue } from '../storage/StoredValue';

export interface Preferences {
  defaultMode: CompressionMode;
  /** The values last used in the two modes that take one. */
  megabytes: number;
  percent: number;
  usualHours: number;
  wifiOnly: boolean;
  /** Minutes after local midnight. Null for no reminder. */
  reminderMinute: number | null;
}

const DEFAULTS: Preferences = {
  defaultMode: 'PlatformLimit',
  megabytes: 100,
  percent: 50,
  usualHours: 8,
  wifiOnly: false,
  reminderMinute: null,
};

export class PreferenceStore extends StoredValue<Preferences> {
  constructor(records: RecordStore<Preferences>) {
    super(records, DEFAULTS);
  }

  change(change: Partial<Preferences>): void {
    this.set({ ...this.getState(), ...change });
  }

  rememberSize({ mode, modeValue }: SizeChoice): void {
    if (mode !== 'PlatformLimit')
      this.change(mode === 'Percent' ? { percent: modeValue } : { megabytes: modeValue });
  }
}
