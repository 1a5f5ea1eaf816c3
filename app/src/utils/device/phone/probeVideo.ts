import { withOpenFile } from '../../videos/withOpenFile';
import { DeviceError } from '../DeviceError';
import type { VideoFacts } from '../Encoder';
import type { FileName, OpenFile } from '../Files';
import { codecName } from '../shared/codecName';
import { withRecording } from '../shared/withRecording';
import { createFileSource } from './createFileSource';
import { earlyFrame } from './earlyFrame';
import { phoneFiles } from './phoneFiles';
import type { System } from './System';

interface Container extends Omit<VideoFacts, 'audioBitrate' | 'unsupported'> {
  pictureCodec: string;
  soundCodec: string | null;
}

export async function probeVideo(name: FileName, system: System): Promise<VideoFacts> {
  // The parser has no one error for a file that makes no sense to it.
  const container = await withOpenFile(phoneFiles, name, (file) => readContainer(file).catch(() => null));
  if (!container || container.durationSec <= 0) throw new DeviceError('notVideo');

  const { pictureCodec, soundCodec, ...facts } = container;
  const audioBitrate = soundCodec ? await system.measureAudioBitrate(name) : 0;

  let unsupported: VideoFacts['unsupported'] = null;
  if (!(await canDecode(name))) unsupported = { track: 'picture', codec: pictureCodec };
  else if (soundCodec && audioBitrate === null) unsupported = { track: 'sound', codec: soundCodec };
  return { ...facts, audioBitrate: audioBitrate ?? 0, unsupported };
}

/** The compressor's own probe ignores rotation and sound, and on iOS never answers for a file without a picture. */
function readContainer(file: OpenFile): Promise<Container> {
  return withRecording(createFileSource(file), async ({ picture, sound, durationSec }) => ({
    bytes: file.size,
    durationSec,
    width: await picture.getDisplayWidth(),
    height: await picture.getDisplayHeight(),
    pictureCodec: await codecName(picture),
    soundCodec: sound && (await codecName(sound)),
  }));
}

async function canDecode(name: FileName): Promise<boolean> {
  // The failure is the answer: neither system says why it has no frame.
  const frame = await earlyFrame(name).catch(() => null);
  frame?.delete();
  return frame !== null;
}
