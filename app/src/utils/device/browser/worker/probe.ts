import { BlobSource, canEncodeVideo } from 'mediabunny';

import type { VideoFacts } from '../../Encoder';
import { codecName } from '../../shared/codecName';
import { type Recording, withRecording } from '../../shared/withRecording';
import { estimateSound } from './planSound';

/** Null when the file cannot be read as a video. */
export async function probe(file: Blob): Promise<VideoFacts | null> {
  // The parser has no one error for a file that makes no sense to it.
  const facts = await withRecording(new BlobSource(file), describe).catch(() => null);
  return facts && facts.durationSec > 0 ? { ...facts, bytes: file.size } : null;
}

async function describe(recording: Recording): Promise<Omit<VideoFacts, 'bytes'>> {
  const { picture, sound, durationSec } = recording;
  const soundPlan = await estimateSound(recording);

  let unsupported: VideoFacts['unsupported'] = null;
  if (!(await picture.canDecode()) || !(await canEncodeVideo('avc'))) {
    unsupported = { track: 'picture', codec: await codecName(picture) };
  } else if (sound && soundPlan.isEncoded && !(await sound.canDecode())) {
    unsupported = { track: 'sound', codec: await codecName(sound) };
  }

  return {
    width: await picture.getDisplayWidth(),
    height: await picture.getDisplayHeight(),
    durationSec,
    audioBitrate: soundPlan.bitrate,
    unsupported,
  };
}
