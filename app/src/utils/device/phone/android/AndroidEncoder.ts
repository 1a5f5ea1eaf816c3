import { Paths } from 'expo-file-system';

import type { AndroidModule, AudioTrack } from '../../../../../modules/shiftreel-native';
import type { CompressOrder } from '../../Encoder';
import type { FileName } from '../../Files';
import { compressVideo } from '../compressVideo';
import { ownFile } from '../folders';
import type { Delay } from '../System';
import { measureRemuxBitrate, remuxAudio } from './remuxAudio';

const AAC_MIME_TYPE = 'audio/mp4a-latm';
const AAC_LC_PROFILE = 2;
const COMPRESSOR_SAMPLE_RATES = [8000, 11025, 12000, 16000, 22050, 24000, 32000, 44100, 48000, 64000];
/** The share of the progress bar that encoding takes when a remux follows it. */
const ENCODING_PROGRESS_SHARE = 0.9;

/** Neither path encodes audio: the compressor copies AAC-LC, and `remuxAudio` copies other formats. */
export class AndroidEncoder {
  constructor(
    private readonly native: AndroidModule,
    private readonly delay: Delay,
  ) {}

  async measureAudioBitrate(name: FileName): Promise<number | null> {
    const track = await this.findCompressorAudioTrack(name);
    return track ? track.bitrate : measureRemuxBitrate(name);
  }

  async compressFile(order: CompressOrder): Promise<void> {
    if (!(await this.needsRemux(order.source))) return compressVideo(order, Paths.cache, this.delay);

    const onEncodingProgress = (fraction: number): void =>
      order.onProgress(fraction * ENCODING_PROGRESS_SHARE);
    const onRemuxProgress = (fraction: number): void =>
      order.onProgress(ENCODING_PROGRESS_SHARE + fraction * (1 - ENCODING_PROGRESS_SHARE));
    await compressVideo(
      { ...order, stripAudio: true, onProgress: onEncodingProgress },
      Paths.cache,
      this.delay,
    );
    await remuxAudio({ ...order, onProgress: onRemuxProgress }, this.delay);
  }

  private async needsRemux(name: FileName): Promise<boolean> {
    if (await this.findCompressorAudioTrack(name)) return false;
    return (await measureRemuxBitrate(name)) !== null;
  }

  /** Returns the audio track only if react-native-compressor copies it correctly. */
  private async findCompressorAudioTrack(name: FileName): Promise<AudioTrack | null> {
    // MediaExtractor throws on a container that it does not support.
    const track = await this.native.probeAudio(ownFile(name).uri).catch(() => null);
    return track && isSupportedByCompressor(track) ? track : null;
  }
}

/** The compressor labels any audio as AAC-LC, and drops a track with another sample rate without an error. */
function isSupportedByCompressor({ mimeType, aacProfile, sampleRate }: AudioTrack): boolean {
  const isAacLc = mimeType === AAC_MIME_TYPE && (aacProfile ?? AAC_LC_PROFILE) === AAC_LC_PROFILE;
  return isAacLc && COMPRESSOR_SAMPLE_RATES.includes(sampleRate ?? 0);
}
