import { CustomSource, Input, type InputTrack, MATROSKA, MP4, QTFF, WEBM } from 'mediabunny';

import { DeviceError } from '../DeviceError';
import type { VideoFacts } from '../Encoder';
import type { FileName } from '../Files';
import { firstFrame } from './firstFrame';
import { ownFile } from './folders';
import { phoneFiles } from './phoneFiles';
import type { System } from './System';

interface Container extends Omit<VideoFacts, 'audioBitrate' | 'unsupported'> {
  pictureCodec: string;
  soundCodec: string | null;
}

export async function probeVideo(name: FileName, system: System): Promise<VideoFacts> {
  const { pictureCodec, soundCodec, ...facts } = await readContainer(name);
  const audioBitrate = soundCodec ? await system.soundBitrate(ownFile(name).uri) : 0;

  let unsupported: VideoFacts['unsupported'] = null;
  if (!(await canDecode(name))) unsupported = { track: 'picture', codec: pictureCodec };
  else if (soundCodec && audioBitrate === null) unsupported = { track: 'sound', codec: soundCodec };
  return { ...facts, audioBitrate: audioBitrate ?? 0, unsupported };
}

/** The compressor's own probe ignores rotation and sound, and on iOS never answers for a file without a picture. */
async function readContainer(name: FileName): Promise<Container> {
  const file = await phoneFiles.open(name);
  const source = new CustomSource({
    getSize: () => file.size,
    read: (start, end) => file.read(start, end - start),
    prefetchProfile: 'fileSystem',
  });
  const input = new Input({ source, formats: [MP4, QTFF, WEBM, MATROSKA] });
  try {
    const picture = await input.getPrimaryVideoTrack();
    const sound = await input.getPrimaryAudioTrack();
    if (!picture) throw new Error('The file has no picture');
    return {
      bytes: file.size,
      durationSec: await picture.computeDuration(),
      width: await picture.getDisplayWidth(),
      height: await picture.getDisplayHeight(),
      pictureCodec: await codecOf(picture),
      soundCodec: sound && (await codecOf(sound)),
    };
  } catch (cause) {
    throw new DeviceError('notVideo', { cause });
  } finally {
    input.dispose();
    await file.close();
  }
}

async function codecOf(track: InputTrack): Promise<string> {
  return (await track.getCodec()) ?? String(await track.getInternalCodecId());
}

async function canDecode(name: FileName): Promise<boolean> {
  // The failure is the answer: neither system says why it has no frame.
  const frame = await firstFrame(name).catch(() => null);
  frame?.delete();
  return frame !== null;
}
