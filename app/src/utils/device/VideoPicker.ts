import type { FileName } from './Files';
import type { Unsubscribe } from './Watchable';

export type PickerSource = 'gallery' | 'files';

/** A video that the user picked or shared. It is still theirs, and is never changed or deleted. */
export interface OfferedVideo {
  /** Resolves as soon as `name` can be probed. `stored` resolves once the copy would outlive a restart. */
  copyTo: (name: FileName) => Promise<{ stored: Promise<void> }>;
}

export interface VideoPicker {
  /** The first is what "Pick video" opens. */
  sources: readonly [PickerSource, ...PickerSource[]];
  /** Null when the user backs out. */
  pick: (source: PickerSource) => Promise<OfferedVideo | null>;
  /** Each share is reported once, also one that arrived before anybody listened. */
  onShared: (listener: (videos: [OfferedVideo, ...OfferedVideo[]]) => void) => Unsubscribe;
}
