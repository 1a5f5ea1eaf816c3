import { randomUUID } from 'node:crypto';

import { addDays, dayIn } from '@shiftreel/core';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';

import type { ApiClient } from '../../../test/support/apiClient.ts';
import { CLIP, MONDAY, reportOf, send, startWithProjects, TUESDAY, uploadVideo } from './fixtures.ts';

const server = await startWithProjects();
await server.addProject('OLD', { active: false });
afterAll(server.stop);

async function submittedTypes(client: ApiClient, day: string) {
  return (await client.get(`/days/${day}/submitted`)).body.map(({ type }) => type);
}

describe('sending', () => {
  it('stores both items and lists them', async () => {
    const client = await server.signIn();
    const report = reportOf({ hours: 5.25, source: 'Commit', commitShas: ['a1', 'b"2'] }, { hours: 2.5 });

    const result = await send(client, MONDAY, { videoFileId: await uploadVideo(client), report });

    const { submittedAt, platformReportId } = result.report;
    expect(result).toEqual({
      video: { ok: true, submittedAt },
      report: { ok: true, submittedAt, platformReportId: expect.any(String) },
    });
    expect((await client.get(`/days/${MONDAY}/submitted`)).body).toEqual([
      { type: 'Video', submittedAt, sizeBytes: CLIP.length },
      { type: 'Report', submittedAt, sizeBytes: JSON.stringify(report.lines).length },
    ]);
    const inForce = { ...report, platformReportId, submittedAt, revision: 1, totalHours: 7.75 };
    expect((await client.get(`/days/${MONDAY}/report`)).body).toEqual(inForce);
  });

  it.each([
    ['no_lines', 'Add at least one line', []],
    ['project_missing', 'Line 2: Choose a project for this line', [{}, { projectId: null }]],
    ['project_unknown', 'Line 1: This project no longer exists. Choose another', [{ projectId: 'NONE' }]],
    ['project_closed', 'Line 1: This project has closed. Choose another', [{ projectId: 'OLD' }]],
    ['hours_missing', 'Line 1: Enter hours for this line', [{ hours: 0 }]],
    ['hours_not_quarters', 'Line 1: Hours must be in steps of 0.25', [{ hours: 1.1 }]],
    ['too_many_hours', 'Total hours may not exceed 24', [{ hours: 24 }, { hours: 0.25 }]],
  ])('fails a report with %s, and still sends the video', async (code, message, lines) => {
    const client = await server.signIn();
    const items = { videoFileId: await uploadVideo(client), report: reportOf(...lines) };

    expect(await send(client, MONDAY, items)).toMatchObject({
      video: { ok: true },
      report: { ok: false, code, message },
    });
    expect(await submittedTypes(client, MONDAY)).toEqual(['Video']);
  });

  it('fails the report of someone whose reports are off', async () => {
    const client = await server.signIn({ reportEnabled: false });
    const { report } = await send(client, MONDAY, { report: reportOf({}) });
    expect(report).toMatchObject({ ok: false, code: 'reports_disabled' });
  });

  it("treats another user's video as one that does not exist, and still sends the report", async () => {
    const [client, other] = [await server.signIn(), await server.signIn()];
    for (const videoFileId of [await uploadVideo(other), randomUUID(), 'no such id']) {
      const result = await send(client, MONDAY, { videoFileId, report: reportOf({}) });
      expect(result).toMatchObject({ video: { ok: false, code: 'video_not_found' }, report: { ok: true } });
    }
  });

  it('takes a description that ends in half an emoji, and knows it again', async () => {
    const client = await server.signIn();
    const items = { report: reportOf({ description: 'Shipped 🚀'.slice(0, -1) }) };
    const first = await send(client, MONDAY, items);
    expect(first.report.ok).toBe(true);
    expect(await send(client, MONDAY, items)).toEqual(first);
  });

  it.each([
    ['a future date', addDays(dayIn('UTC'), 2), { report: reportOf({}) }],
    ['an impossible date', '2025-02-30', { report: reportOf({}) }],
    ['no item', MONDAY, {}],
    ['a report of the wrong shape', MONDAY, { report: { id: 'a', lines: 'none' } }],
  ])('answers 400 to %s', async (_, day, items) => {
    const client = await server.signIn();
    expect((await client.post(`/days/${day}/send`, items)).status).toBe(400);
  });

  it("judges the future in the sender's time zone", async () => {
    const client = await server.signIn();
    const path = `/days/${dayIn('Pacific/Kiritimati')}/send`;
    const from = (zone: string) => client.post(path, { report: reportOf({}) }, { 'time-zone': zone });

    expect((await from('Pacific/Pago_Pago')).body.code).toBe('future_date');
    expect((await from('Pacific/Kiritimati')).body.report.ok).toBe(true);
  });
});

describe('repeating', () => {
  it('stores racing copies of a request once, and answers all alike', async () => {
    const client = await server.signIn();
    const items = { videoFileId: await uploadVideo(client), report: reportOf({}) };

    const results = await Promise.all(Array.from({ length: 20 }, () => send(client, MONDAY, items)));

    expect(results[0]).toMatchObject({ video: { ok: true }, report: { ok: true } });
    expect(results).toEqual(Array(20).fill(results[0]));
    expect(await submittedTypes(client, MONDAY)).toEqual(['Video', 'Report']);
  });

  it('succeeds after the project has closed and reports were switched off', async () => {
    const client = await server.signIn();
    await server.addProject('BRIEF');
    const items = { report: reportOf({ projectId: 'BRIEF' }) };
    const first = await send(client, MONDAY, items);

    await server.addProject('BRIEF', { active: false });
    await server.query('UPDATE users SET report_enabled = false WHERE id = $1', [client.user.id]);

    expect(await send(client, MONDAY, items)).toEqual({ report: { ...first.report, ok: true } });
  });

  it('lets a failed report be mended under the same id', async () => {
    const client = await server.signIn();
    const broken = reportOf({ hours: 0 });
    await send(client, MONDAY, { report: broken });
    expect((await send(client, MONDAY, { report: { ...reportOf({}), id: broken.id } })).report.ok).toBe(true);
  });

  it('adds a second video, but refuses the same one for another day', async () => {
    const client = await server.signIn();
    const videoFileId = await uploadVideo(client);
    await send(client, MONDAY, { videoFileId });
    await send(client, MONDAY, { videoFileId: await uploadVideo(client) });

    expect((await send(client, TUESDAY, { videoFileId: videoFileId.toUpperCase() })).video).toEqual({
      ok: false,
      code: 'video_conflict',
      message: 'This video was already sent for Monday, 3 March 2025',
    });
    expect(await submittedTypes(client, MONDAY)).toEqual(['Video', 'Video']);
  });

  // Every run is a new user with the same three ids, which also shows that ids are scoped to their user.
  it('keeps the last new report of each day in force, whatever is repeated or clashes', async () => {
    const anySend = fc.record({
      id: fc.constantFrom('a', 'b', 'c'),
      day: fc.constantFrom(MONDAY, TUESDAY),
      hours: fc.constantFrom(4, 7.5),
    });
    const property = fc.asyncProperty(fc.array(anySend, { minLength: 4, maxLength: 8 }), async (sends) => {
      const client = await server.signIn();
      const stored = new Map();
      for (const { id, day, hours } of sends) {
        const { report: result } = await send(client, day, { report: { ...reportOf({ hours }), id } });
        if (!stored.has(id)) stored.set(id, { id, day, hours, result: { ...result, ok: true } });
        const first = stored.get(id);
        const isSame = first.day === day && first.hours === hours;
        expect(result).toMatchObject(isSame ? first.result : { ok: false, code: 'report_conflict' });
      }
      const revisions = [...stored.values()].filter(({ day }) => day === sends[0].day);
      const { id, day, hours } = revisions.at(-1);
      const { body: inForce } = await client.get(`/days/${day}/report`);
      expect(inForce).toMatchObject({ id, totalHours: hours, revision: revisions.length });
    });
    await fc.assert(property, { numRuns: 12 });
  });
});

describe('history', () => {
  it('lists the days of a range with the hours in force', async () => {
    const client = await server.signIn();
    await send(client, TUESDAY, { videoFileId: await uploadVideo(client) });
    await send(client, MONDAY, { report: reportOf({ hours: 8 }) });
    await send(client, MONDAY, { report: reportOf({ hours: 6.5 }) });
    await send(client, MONDAY, { videoFileId: await uploadVideo(client) });
    await send(client, addDays(TUESDAY, 1), { report: reportOf({}) });

    expect((await client.get(`/days?from=${MONDAY}&to=${TUESDAY}`)).body).toMatchObject([
      { date: MONDAY, totalHours: 6.5, items: [{ type: 'Report' }, { type: 'Report' }, { type: 'Video' }] },
      { date: TUESDAY, totalHours: 0, items: [{ type: 'Video' }] },
    ]);
  });

  it("shows nothing of another user's days", async () => {
    const [client, other] = [await server.signIn(), await server.signIn()];
    await send(other, MONDAY, { report: reportOf({}) });

    expect((await client.get(`/days?from=${MONDAY}&to=${MONDAY}`)).body).toEqual([]);
    expect(await submittedTypes(client, MONDAY)).toEqual([]);
    expect((await client.get(`/days/${MONDAY}/report`)).status).toBe(404);
  });

  it.each([`from=${TUESDAY}&to=${MONDAY}`, `from=2020-01-01&to=${MONDAY}`, `from=${MONDAY}`])(
    'answers 400 to the range %s',
    async (range) => {
      const client = await server.signIn();
      expect((await client.get(`/days?${range}`)).status).toBe(400);
    },
  );
});
