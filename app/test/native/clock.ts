import { setImmediate } from 'node:timers/promises';

import { phoneState, processState } from './state';

const STEP_MS = 100;
const PATIENCE_MS = 2 * 60_000;

type Timers = { due: { at: number; run: () => void }[] };
const inApp = processState<Timers>(() => ({ due: [] }));
const inSystem = phoneState<Timers>(() => ({ due: [] }));

export const scheduler = processState(() => ({ jsTimersFrozen: false, suspended: false }));

/** A timer of the app's native code. It runs while JS timers are frozen, but not while the app is suspended. */
export const afterNatively = (ms: number, run: () => void) =>
  void inApp.due.push({ at: Date.now() + ms, run });

/** A timer of the operating system, which runs whatever has become of the app. */
export const afterInSystem = (ms: number, run: () => void) =>
  void inSystem.due.push({ at: Date.now() + ms, run });

function fire(timers: Timers) {
  const ripe = timers.due.filter(({ at }) => at <= Date.now());
  timers.due = timers.due.filter((timer) => !ripe.includes(timer));
  for (const { run } of ripe) run();
}

async function step() {
  await setImmediate();
  if (scheduler.jsTimersFrozen || scheduler.suspended) jest.setSystemTime(Date.now() + STEP_MS);
  else jest.advanceTimersByTime(STEP_MS);
  fire(inSystem);
  if (!scheduler.suspended) fire(inApp);
  await setImmediate();
}

/** Lets the phone's time pass, in no real time. */
export async function pass(ms: number) {
  for (let passed = 0; passed < ms; passed += STEP_MS) await step();
}

export async function passUntil(holds: () => unknown, advance = step) {
  const deadline = Date.now() + PATIENCE_MS;
  while (!holds()) {
    if (Date.now() > deadline) throw new Error(`This never came true: ${holds}`);
    await advance();
  }
}
