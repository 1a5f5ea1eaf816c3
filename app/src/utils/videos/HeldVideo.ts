import type { Day } from '@shiftreel/core';

import type { KeptVideo } from './KeptVideo';

/** A video that was picked or shared, and is not a job yet. */
export interface HeldVideo {
  id: string;
  heldAt: number;
  /** Null for one shared while signed out, which goes to whoever signs in next. */
  ownerId: string | null;
  /** Null for a shared one, until Share-in has asked. */
  date: Day | null;
  /** How many more were shared along with it. A day takes one at a time. */
  leftOut: number;
  /** Null while it is being read. */
  video: KeptVideo | null;
  hasThumbnail: boolean;
  /** True once the app's copy is whole. */
  isStored: boolean;
}
