import { expect } from 'vitest';

import { holdsPosition } from '../clips/clips.ts';
import type { Step } from './schedule.ts';
import { Simulation } from './Simulation.ts';
import type { World } from './World.ts';

/** Runs a schedule and asserts that nothing was lost, doubled or leaked. Resolves to how many items arrived. */
export async function checkSchedule(world: World, schedule: Step[]) {
  const simulation = new Simulation(world);
  await simulation.run(schedule);
  const { app } = world;
  const { encoder, files } = app.phone;
  const received = await world.received('employee');

  const videos = received.videos.map(({ date, bytes }) => {
    const [, made] = [...encoder.made].find(([content]) => content.equals(bytes)) ?? [];
    expect(made, 'the stored bytes are those of one file on the phone').toBeDefined();
    expect(holdsPosition(bytes), 'a GPS position left the phone').toBe(false);
    return `${date} ${made.videoId}`;
  });
  const items = [...videos, ...received.reports.map(({ date, description }) => `${date} ${description}`)];
  expect(items, 'each item arrives at most once').toEqual([...new Set(items)]);
  expect(await world.received('colleague')).toEqual({ videos: [], reports: [] });
  expect(encoder.mostAtOnce, 'compressions at once').toBeLessThanOrEqual(1);

  await app.services.saver.flush();
  await app.launch();
  if (!app.workspace) await world.signIn('employee');
  const refusesSend = schedule.some(
    (step) => 'call' in step && step.call === 'send' && step.fault === 'refused',
  );
  for (const [date, { draft, video, report }] of simulation.promised) {
    // A refused report that the user has rewritten since is not theirs to retry any more.
    const isGivenUp = refusesSend && app.day(date).report?.lines[0].description !== report;
    if (video) expect(items).toContain(`${date} ${video}`);
    if (report && !isGivenUp) expect(items).toContain(`${date} ${report}`);
    expect(Number(app.day(date).report?.lines[0].description ?? 0), 'the last draft').toBeGreaterThanOrEqual(
      draft,
    );
  }

  const unsent = app.workspace.outbox.jobs.all().filter(({ stage }) => stage.state === 'Uploaded');
  const inUse = [...unsent, ...app.services.intake.held.all()];
  const strays = [...files.keys()].filter(
    (name) => name.endsWith('.mp4') && !inUse.some(({ id }) => name.startsWith(id)),
  );
  expect(strays, 'videos left on the phone').toEqual([]);
  expect(await world.leftoverUploads(), 'uploads left on the server').toBeLessThanOrEqual(unsent.length);
  return items.length;
}
