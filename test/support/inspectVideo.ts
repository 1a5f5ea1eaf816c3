import { createHash } from 'node:crypto';

import { ALL_FORMATS, BufferSource, EncodedPacketSink, Input } from 'mediabunny';

const open = (bytes: Uint8Array) => new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });

/** What a player would find in the bytes. Sizes are as watched, after rotation. */
export async function inspectVideo(bytes: Uint8Array) {
  const input = open(bytes);
  const [picture, sound] = await Promise.all([input.getPrimaryVideoTrack(), input.getPrimaryAudioTrack()]);
  return {
    picture: picture && {
      codec: await picture.getCodec(),
      width: await picture.getDisplayWidth(),
      height: await picture.getDisplayHeight(),
      rotation: await picture.getRotation(),
      frames: (await picture.computePacketStats()).packetCount,
      durationSec: await picture.computeDuration(),
    },
    sound: sound && { codec: await sound.getCodec(), durationSec: await sound.computeDuration() },
  };
}

/** A digest of every encoded frame of picture and sound, with its time. */
export async function mediaDigest(bytes: Uint8Array) {
  const hash = createHash('sha256');
  for (const track of await open(bytes).getTracks()) {
    for await (const packet of new EncodedPacketSink(track).packets()) {
      hash.update(`${track.type} ${packet.timestamp}`).update(packet.data);
    }
  }
  return hash.digest('hex');
}

/** Returns the concatenated encoded packets of the primary audio track. */
export async function readAudioBytes(bytes: Uint8Array) {
  const audioTrack = await open(bytes).getPrimaryAudioTrack();
  const packets: Uint8Array[] = [];
  if (audioTrack)
    for await (const { data } of new EncodedPacketSink(audioTrack).packets()) packets.push(data);
  return Buffer.concat(packets);
}
