import type { Background } from '../Background';
import type { Device } from '../Device';
import type { Encoder } from '../Encoder';
import type { FileName } from '../Files';
import type { Transport } from '../Transport';

export type Delay = (ms: number) => Promise<void>;

/** All in which Android and iOS differ. */
export interface System extends Pick<Device, 'canHoldForWifi' | 'wallpaperColour'> {
  encoder: Pick<Encoder, 'outputCopies' | 'needsScreen' | 'compress'>;
  /** Returns the audio bitrate of the compressed file in bit/s, or null if the audio codec is unsupported. */
  measureAudioBitrate: (name: FileName) => Promise<number | null>;
  transport: Omit<Transport, 'put'>;
  delay: Delay;
  show: Background['show'];
}
