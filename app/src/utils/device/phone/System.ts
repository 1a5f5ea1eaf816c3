import type { Background } from '../Background';
import type { Device } from '../Device';
import type { Encoder } from '../Encoder';
import type { Transport } from '../Transport';

export type Delay = (ms: number) => Promise<void>;

/** All in which Android and iOS differ. */
export interface System extends Pick<Device, 'canHoldForWifi' | 'wallpaperColour'> {
  encoder: Pick<Encoder, 'outputCopies' | 'needsScreen' | 'compress'>;
  /** What the video's sound will take after compressing, in bit/s. Null when it would be lost or garbled. */
  soundBitrate: (uri: string) => Promise<number | null>;
  transport: Omit<Transport, 'put'>;
  delay: Delay;
  show: Background['show'];
}
