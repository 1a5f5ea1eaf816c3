import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { addDays, dayRange, localDay } from '@shiftreel/core';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { allMailed } from '../delivery/fixtures.ts';
import { MONDAY, reportOf, send, startWithProjects, TUESDAY, uploadVideo } from '../submissions/fixtures.ts';

const server = await startWithProjects();
afterAll(server.stop);

const person = (name: string, joinedOn: string, fields = {}) =>
  server.signIn({
    name,
    email: `${name.toLowerCase()}@example.com`,
    managers: ['lead@example.com'],
    createdAt: new Date(`${joinedOn}T12:00`),
    ...fields,
  });

const developer = await person('Developer', '2025-01-01');
const designer = await person('Designer', '2025-01-01', { reportEnabled: false });
await person('Newcomer', TUESDAY, { managers: ['mentor@example.com'] });
await person('Leaver', '2025-01-01', { active: false });

await send(developer, MONDAY, { videoFileId: await uploadVideo(developer), report: reportOf({}) });
const { report: correction } = await send(developer, MONDAY, {
  report: reportOf(
    { hours: 5.25, source: 'Commit', commitShas: ['a1', 'b2'], description: 'Возвраты, "срочно"' },
    { projectId: 'WEB', hours: 2, description: '=1+1' },
  ),
});
await send(developer, TUESDAY, { videoFileId: await uploadVideo(developer) });
await send(designer, TUESDAY, { videoFileId: await uploadVideo(designer) });
await allMailed(server);

const WEEKEND_TO_TUESDAY = ['--from', '2025-03-01', '--to', TUESDAY];

describe('export', () => {
  const sentAt = correction.submittedAt.replace(/\.\d+/, '');

  it('gives the lines of the reports in force', async () => {
    const { code, stdout } = await server.admin('export', ...WEEKEND_TO_TUESDAY);
    expect(code).toBe(0);
    expect(stdout.split('\r\n').slice(1)).toEqual([
      `2025-03-03,developer@example.com,Developer,PAY,Payments,5.25,"Возвраты, ""срочно""",a1 b2,2,${sentAt}`,
      `2025-03-03,developer@example.com,Developer,WEB,Storefront,2,"'=1+1",,2,${sentAt}`,
      '',
    ]);
  });

  it('writes a file, with semicolons if asked', async () => {
    const file = join(server.dataDir, 'hours.csv');
    const run = await server.admin('export', ...WEEKEND_TO_TUESDAY, '--semicolons', '--output', file);

    expect(run).toEqual({ code: 0, stdout: '', stderr: '' });
    expect(await readFile(file, 'utf8')).toMatch(/^\uFEFFdate;email;.*\r\n.*;Payments;5,25;/);
  });

  it('loses no line of a long range, and keeps them in order', async () => {
    const days = dayRange('2025-02-03', '2025-02-08');
    const lines = Array.from({ length: 96 }, (_, index) => ({ hours: 0.25, description: `Task ${index}` }));
    for (const day of days.toReversed()) await send(developer, day, { report: reportOf(...lines) });

    const { stdout } = await server.admin('export', '--from', '2020-01-01', '--to', '2025/2/8');

    const rows = stdout
      .trim()
      .split('\r\n')
      .slice(1)
      .map((row) => row.split(','));
    expect(rows.map((cells) => `${cells[0]} ${cells[6]}`)).toEqual(
      days.flatMap((day) => lines.map(({ description }) => `${day} ${description}`)),
    );
  });
});

describe('missing', () => {
  it('lists what active people owe for the working days since they joined', async () => {
    const { stdout } = await server.admin('missing', ...WEEKEND_TO_TUESDAY);
    expect(
      stdout
        .trim()
        .split('\n')
        .slice(1)
        .map((row) => row.split(/ {2,}/)),
    ).toEqual([
      [MONDAY, 'designer@example.com', 'Designer', 'video'],
      [TUESDAY, 'developer@example.com', 'Developer', 'report'],
      [TUESDAY, 'newcomer@example.com', 'Newcomer', 'video and report'],
    ]);
  });

  it('expects nothing for future days', async () => {
    const [from, to] = [addDays(localDay(), 2), addDays(localDay(), 9)];
    expect((await server.admin('missing', '--from', from, '--to', to)).stdout).toBe('Nothing is missing.\n');
  });

  it('tells each manager of their own people, even when another cannot be mailed', async () => {
    server.inbox.refused.add('lead@example.com');
    onTestFinished(() => server.inbox.refused.clear());

    const { code, stdout, stderr } = await server.admin('missing', ...WEEKEND_TO_TUESDAY, '--mail');

    expect(code).toBe(1);
    expect(stdout).toContain('Mailed: mentor@example.com\n');
    expect(stderr).toMatch(/could not be mailed:\s+lead@example\.com: .*550/);
    const mail = await server.inbox.next('mentor@example.com');
    expect(mail.subject).toBe('Missing from your team: Sat, 1 Mar to Tue, 4 Mar');
    expect(mail.text).toContain('Newcomer (newcomer@example.com)\n- Tue, 4 Mar: video and report\n');
    expect(mail.text + mail.html).not.toMatch(/Developer|Designer/);
  });
});

it.each([
  [['export', '--from', TUESDAY, '--to', MONDAY], '--from may not come after --to.'],
  [['export', '--from', '03/04/2025', '--to', MONDAY], 'with the year first'],
  [['missing', '--from', '2020-01-01', '--to', MONDAY], 'Ask for 366 days at most.'],
])('refuses %j', async (args, message) => {
  expect(await server.admin(...args)).toEqual({
    code: 1,
    stdout: '',
    stderr: expect.stringContaining(message),
  });
});
