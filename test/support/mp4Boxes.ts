import fc from 'fast-check';

/** An MP4 box. Text is taken as Latin-1. */
export function box(type: string, ...content: (Buffer | string)[]): Buffer {
  const parts = ['....', type, ...content];
  const bytes = Buffer.concat(
    parts.map((part) => (Buffer.isBuffer(part) ? part : Buffer.from(part, 'latin1'))),
  );
  bytes.writeUInt32BE(bytes.length);
  return bytes;
}

export function fragments(count: number, mediaBytes: number): Buffer {
  const fragment = [
    box('moof', box('mfhd', Buffer.alloc(8))),
    box('mdat', Buffer.alloc(mediaBytes, 'moof, in passing')),
  ];
  return Buffer.concat(Array(count).fill(Buffer.concat(fragment)));
}

/** Where a box or a Matroska tag starts, give or take: damage anywhere else would mostly hit the picture. */
const HEADERS =
  /....(moov|moof|mdat|trak|mdia|stsc|stsz|stco|traf|tfhd|trun|udta|meta|keys|ilst|data|mdta|loci|©xyz)|\x54\xc3\x67|ss|g\xc8|S\xac/gs;
const AWKWARD_SIZES = [0, 1, 7, 8, 9, 15, 16, 0x7fffffff, 0xffffffff];

/** The files with some headers overwritten, and perhaps cut short. */
export function damagedFiles(...files: Buffer[]): fc.Arbitrary<Buffer> {
  return fc.oneof(...files.map(damaged));
}

function damaged(clip: Buffer): fc.Arbitrary<Buffer> {
  const headers = [...clip.toString('latin1').matchAll(HEADERS)].map((match) => match.index);
  const wound = fc.record({
    header: fc.constantFrom(...headers),
    shift: fc.oneof(fc.constant(0), fc.nat(24)),
    value: fc.oneof(fc.constantFrom(...AWKWARD_SIZES), fc.nat(300), fc.nat(0xffffffff)),
  });
  const length = fc.oneof(fc.constant(clip.length), fc.nat(clip.length));
  return fc.tuple(fc.array(wound, { minLength: 1, maxLength: 4 }), length).map(([wounds, end]) => {
    const bytes = Buffer.from(clip);
    for (const { header, shift, value } of wounds) {
      bytes.writeUInt32BE(value, Math.min(header + shift, bytes.length - 4));
    }
    return bytes.subarray(0, end);
  });
}
