import { localDay, type Profile, type Session } from '@shiftreel/core';

import type { PlatformApi } from '../api/Backend';
import type { RecordStore } from '../storage/RecordStore';
import { StoredValue } from '../storage/StoredValue';

/** The account as the platform last described it. Until then, what the session says of it. */
export class ProfileStore extends StoredValue<Profile> {
  constructor(
    records: RecordStore<Profile>,
    { userId, displayName, reportEnabled }: Session,
    private readonly platform: PlatformApi,
  ) {
    const unknown = { gitEmails: [], joinedOn: localDay(), workingDays: [], hasManager: true };
    super(records, { userId, displayName, reportEnabled, ...unknown });
  }

  /** The last known profile serves while the platform is out of reach. */
  refreshQuietly(): void {
    this.fetch().catch(() => undefined);
  }

  /** Fetches it first if it never was. */
  async known(): Promise<Profile> {
    if (!this.isSet()) await this.fetch();
    return this.getState();
  }

  private async fetch(): Promise<void> {
    this.set(await this.platform.profile());
  }
}
