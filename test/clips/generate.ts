// Writes all clips, or the named ones, beside this file. Needs ffmpeg. From the project's root:
// SWC_NODE_PROJECT=tsconfig.node.json node --import @swc-node/register/esm-register test/clips/generate.ts [name…]
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { CLIP_POSITION, clipBytes, type ClipName, clipPath } from './clips.ts';

const USUAL = {
  seconds: 3,
  size: '320x180',
  fps: 30,
  filter: 'noise=alls=24:allf=t',
  video: '-c:v libx264 -b:v 600k -maxrate 600k -bufsize 300k',
  audio: '-c:a aac -b:a 64k',
  container: '-movflags +faststart',
  subtitleInput: '',
};

const TINY = { seconds: 1, size: '160x90', video: '-c:v libx264 -crf 40', audio: '-c:a aac -b:a 16k' };
const GPS_SRT = `1\n00:00:00,000 --> 00:00:00,500\nGPS ${CLIP_POSITION}\n\n2\n00:00:00,500 --> 00:00:01,000\n${CLIP_POSITION}\n`;
const GPS_SUBTITLES = { ...TINY, subtitleInput: `-f srt -i data:text/plain;base64,${btoa(GPS_SRT)}` };
const WEBM_SOUND = '-c:a libopus -b:a 48k';

const RECIPES: Record<ClipName, Partial<typeof USUAL>> = {
  ordinary: {
    seconds: 6,
    size: '640x360',
    video: '-c:v libx264 -b:v 2M -maxrate 2M -bufsize 1M',
    audio: '-c:a aac -b:a 120k',
  },
  tiny: TINY,
  halfMinute: { ...TINY, seconds: 30, fps: 10, video: `${TINY.video} -g 20 -x264-params open-gop=1` },
  hour: { ...TINY, seconds: 3600, fps: 1 / 60, video: '-c:v libx264 -crf 45 -bf 0', audio: '-an' },
  sixtyFps: { fps: 60 },
  // Two seconds at 6 fps, then one at 30, as when a recorded screen starts to scroll.
  variableRate: {
    filter: `${USUAL.filter},select='gte(t,2)+not(mod(n,5))'`,
    video: `${USUAL.video} -bf 0 -fps_mode vfr`,
  },
  rotated: { size: '180x320', filter: `${USUAL.filter},transpose=cclock` },
  oddSize: {
    filter: `${USUAL.filter},scale=321:181,setsar=1`,
    video: '-c:v libvpx-vp9 -b:v 600k -minrate 600k -maxrate 600k',
    audio: WEBM_SOUND,
    container: '',
  },
  silent: { audio: '-an' },
  mono: { audio: '-c:a aac -b:a 176k -ac 1 -ar 44100' },
  pcm: { audio: '-c:a pcm_s16le -ar 11025' },
  delayedVideo: {
    ...TINY,
    seconds: 4.5,
    filter: 'setpts=PTS+1.5/TB',
    audio: WEBM_SOUND,
    container: '-copyts',
  },
  heavySound: { audio: '-c:a aac -b:a 320k -aac_coder fast' },
  noDuration: {
    video: '-c:v libvpx -b:v 600k -minrate 600k -maxrate 600k',
    audio: WEBM_SOUND,
    container: '-live 1',
  },
  indexAtEnd: { container: '' },
  fragmented: { container: '-movflags empty_moov+delay_moov -frag_duration 500000' },
  hevc: { video: '-c:v libx265 -b:v 600k -tag:v hvc1 -x265-params log-level=error' },
  gpsXyz: { ...TINY, container: `-metadata location=${CLIP_POSITION}` },
  gpsLoci: { ...TINY, container: `-metadata location=${CLIP_POSITION}` },
  gpsKeyed: {
    ...TINY,
    container: `-movflags use_metadata_tags -metadata com.apple.quicktime.location.ISO6709=${CLIP_POSITION}`,
  },
  gpsMatroska: { ...TINY, container: `-metadata location=${CLIP_POSITION}` },
  gpsSubtitles: { ...GPS_SUBTITLES, container: '-c:s mov_text' },
  gpsSubtitlesFragmented: {
    ...GPS_SUBTITLES,
    container: '-c:s mov_text -movflags empty_moov+delay_moov -frag_duration 400000',
  },
  gpsSubtitlesMatroska: { ...GPS_SUBTITLES, container: '-c:s srt' },
};

function generate(name: ClipName) {
  const { seconds, size, fps, filter, video, audio, container, subtitleInput } = {
    ...USUAL,
    ...RECIPES[name],
  };
  const picture = `-f lavfi -i testsrc2=size=${size}:rate=${fps},${filter}`;
  const sound = '-f lavfi -i aevalsrc=sin(2764*t)/4+random(0)/16|sin(4142*t)/4+random(1)/16:s=48000';
  const inputs = `${picture} ${sound} ${subtitleInput}`;
  const options = `-v error -y ${inputs} -t ${seconds} ${video} ${audio} ${container} -bitexact`;
  execFileSync('ffmpeg', [...options.split(/ +/), clipPath(name)], { stdio: 'inherit' });
  if (name === 'rotated') markAsRotated(name);
}

/** Sets the first track's matrix to a quarter turn clockwise. No one option does so in all ffmpeg versions. */
function markAsRotated(name: ClipName) {
  const bytes = clipBytes(name);
  const matrix = bytes.indexOf('tkhd') + 44;
  [0, 1, 0, -1, 0].forEach((value, index) => bytes.writeInt32BE(value * 0x10000, matrix + 4 * index));
  writeFileSync(clipPath(name), bytes);
}

const named = process.argv.slice(2);
for (const name of named.length > 0 ? named : Object.keys(RECIPES)) generate(name as ClipName);
