import {
  Input,
  type InputAudioTrack,
  type InputVideoTrack,
  MATROSKA,
  MP4,
  QTFF,
  type Source,
  WEBM,
} from 'mediabunny';

export interface Recording {
  input: Input;
  picture: InputVideoTrack;
  sound: InputAudioTrack | null;
  /** Where playing starts on the file's own clock. Frames before zero are there only to decode later ones. */
  startSec: number;
  durationSec: number;
}

/** Opens a video for the length of `work`. Rejects when the file has no picture. */
export async function withRecording<Result>(
  source: Source,
  work: (recording: Recording) => Promise<Result>,
): Promise<Result> {
  const input = new Input({ source, formats: [MP4, QTFF, WEBM, MATROSKA] });
  try {
    const picture = await input.getPrimaryVideoTrack();
    if (!picture) throw new Error('The file has no picture');
    const sound = await primarySound(input);
    const tracks = sound ? [picture, sound] : [picture];
    const startSec = Math.max(0, await input.getFirstTimestamp(tracks));
    const durationSec = (await input.computeDuration(tracks)) - startSec;
    return await work({ input, picture, sound, startSec, durationSec });
  } finally {
    input.dispose();
  }
}

/** A recorder without a microphone can leave a sound track with nothing in it. */
async function primarySound(input: Input): Promise<InputAudioTrack | null> {
  const track = await input.getPrimaryAudioTrack();
  return track && (await track.getFirstTimestampOrNull()) !== null ? track : null;
}
