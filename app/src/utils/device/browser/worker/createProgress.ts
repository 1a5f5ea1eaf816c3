const STEPS = 1000;
/** Encoding sound is a small part of the work, but nearly all of it in a recording of a still screen. */
const ENCODED_SOUND_SHARE = 0.1;

type Part = 'picture' | 'sound';

/** Joins the progress of picture and sound, and reports each thousandth once. */
export function createProgress(
  encodesSound: boolean,
  onProgress: (fraction: number) => void,
): Record<Part, (fraction: number) => void> {
  const soundShare = encodesSound ? ENCODED_SOUND_SHARE : 0;
  const done = { picture: 0, sound: 0 };
  let reportedStep = 0;

  const advance = (part: Part) => (fraction: number) => {
    done[part] = Math.min(1, fraction);
    const step = Math.floor(STEPS * (done.picture * (1 - soundShare) + done.sound * soundShare));
    if (step > reportedStep) onProgress(step / STEPS);
    reportedStep = step;
  };
  return { picture: advance('picture'), sound: advance('sound') };
}
