const USUAL_SECTION_SEC = 10;
/** Each section costs a key frame. */
const MIN_SECTION_SEC = 4;
/** A little under a thirtieth of a second, so that 30 fps with some jitter loses no frame. */
const MIN_FRAME_GAP_SEC = 0.8 / 30;

interface Timed {
  timestamp: number;
  duration: number;
}

export interface SourceFrame extends Timed {
  isKey: boolean;
  bytes: number;
}

/** A stretch of the picture that can be decoded and encoded without the rest. */
export interface Section {
  startSec: number;
  endSec: number;
  /** How many frames are kept. */
  frames: number;
  sourceBytes: number;
}

/**
 * Tells, frame after frame, which to keep for at most about 30 a second. One that stays on screen is always
 * kept: it may be where a scroll came to rest.
 */
export function createFrameFilter(): (frame: Timed) => boolean {
  let lastKept = -Infinity;
  return ({ timestamp, duration }) => {
    if (Math.max(timestamp - lastKept, duration) < MIN_FRAME_GAP_SEC) return false;
    lastKept = timestamp;
    return true;
  };
}

/** Cuts what is shown from `startSec` on into sections that begin at the source's key frames. */
export function planSections(frames: SourceFrame[], startSec: number, lanes: number): Section[] {
  const shown = frames
    .filter(({ timestamp, duration }) => timestamp >= startSec || timestamp + duration > startSec)
    .sort((a, b) => a.timestamp - b.timestamp);
  const cuts = chooseCuts(shown, lanes);
  const isKept = createFrameFilter();

  let section: Section = { startSec, endSec: startSec, frames: 0, sourceBytes: 0 };
  const sections = [section];
  for (const frame of shown) {
    const { timestamp } = frame;
    if (cuts.has(frame)) {
      section.endSec = timestamp;
      section = { startSec: timestamp, endSec: timestamp, frames: 0, sourceBytes: 0 };
      sections.push(section);
    }
    // In WebM the last frame can have no duration.
    section.endSec = timestamp + (frame.duration || MIN_FRAME_GAP_SEC);
    section.sourceBytes += frame.bytes;
    if (isKept(frame) || cuts.has(frame)) section.frames += 1;
  }
  return sections;
}

/** Aims at equal sections, as many for each lane, so that no lane is left to finish alone. */
function chooseCuts(frames: SourceFrame[], lanes: number): Set<SourceFrame> {
  const [firstSec, lastSec] = [frames.at(0)?.timestamp ?? 0, frames.at(-1)?.timestamp ?? 0];
  const rounds = Math.max(1, Math.round((lastSec - firstSec) / (lanes * USUAL_SECTION_SEC)));
  const slotOf = (sec: number): number =>
    Math.floor((rounds * lanes * (sec - firstSec)) / (lastSec - firstSec));

  const cuts = new Set<SourceFrame>();
  let lastCutSec = firstSec;
  for (const frame of frames.filter(({ isKey }) => isKey)) {
    const leavesRoom = Math.min(frame.timestamp - lastCutSec, lastSec - frame.timestamp) >= MIN_SECTION_SEC;
    if (!leavesRoom || slotOf(frame.timestamp) === slotOf(lastCutSec)) continue;
    cuts.add(frame);
    lastCutSec = frame.timestamp;
  }
  return cuts;
}
