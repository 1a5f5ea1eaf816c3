import type { InputTrack } from 'mediabunny';

export async function codecName(track: InputTrack): Promise<string> {
  const codec = await track.getCodec();
  return codec === 'avc' ? 'H.264' : String(codec ?? (await track.getInternalCodecId())).toUpperCase();
}
