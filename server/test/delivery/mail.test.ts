import { addDays, dayIn, formatDay } from '@shiftreel/core';
import { afterAll, describe, expect, it, vi } from 'vitest';

import { waitFor } from '../../../test/support/waitFor.ts';
import { retryDelayMs } from '../../src/delivery/retry-delay.ts';
import { MailSender } from '../../src/mail/mail-sender.ts';
import { MONDAY, reportOf, send, startWithProjects, uploadVideo } from '../submissions/fixtures.ts';
import { allMailed, linkIn } from './fixtures.ts';

const server = await startWithProjects();
const { inbox } = server;
afterAll(server.stop);

// A zone where it is far from midnight, so that today stays today.
const ZONE = new Date().getUTCHours() < 12 ? 'Asia/Dhaka' : 'America/Regina';
const TODAY = dayIn(ZONE);
const sendInZone = (client, day, items) => client.post(`/days/${day}/send`, items, { 'time-zone': ZONE });

const setManagers = ({ user }, managers: string[]) =>
  server.query('UPDATE users SET managers = $2 WHERE id = $1', [user.id, managers]);

const attemptFailed = (recipient: string) =>
  waitFor('an attempt to fail', async () => {
    const failed = await server.query('SELECT FROM deliveries WHERE recipient = $1 AND failures > 0', [
      recipient,
    ]);
    return failed.length > 0;
  });

describe("the manager's mail", () => {
  it('tells who, which day, the hours by project and the lines', async () => {
    const client = await server.signIn({ name: 'Demo Developer' });
    const report = reportOf(
      { projectId: 'WEB', hours: 2.5, description: 'Fix search' },
      { hours: 4, source: 'Commit', commitShas: ['a', 'b'] },
      { hours: 1.5, description: 'Planning' },
    );
    await sendInZone(client, TODAY, { videoFileId: await uploadVideo(client), report });

    const mail = await inbox.next(client.user.managers[0]);
    expect(mail.subject).toBe(`Demo Developer: video and report (8 h) for ${formatDay(TODAY, 'short')}`);
    expect(mail.replyTo).toEqual({ name: 'Demo Developer', address: client.user.email });
    expect(mail.text.split('\n\n').slice(0, 5)).toEqual([
      `Demo Developer\n${formatDay(TODAY, 'full')}`,
      expect.stringMatching(/^Watch the video \(1\ss · 160\s×\s90 · \d+\sKB\):\nhttp\S+\/watch\/[\w-]{43}$/),
      'Payments: 5.5 h\n- Retry refunds (4 h, 2 commits)\n- Planning (1.5 h)',
      'Storefront: 2.5 h\n- Fix search (2.5 h)',
      'Total: 8 h',
    ]);
    expect(mail.html).toContain(`href="${linkIn(mail)}"`);
    expect(mail.html).toMatch(/Payments.*5\.5 h.*Retry refunds.*Storefront.*Total.*8 h/s);
  });

  it('says when a day is late, and when a report is a correction', async () => {
    const client = await server.signIn();
    const mailFor = async (hours: number) => {
      await sendInZone(client, addDays(TODAY, -3), { report: reportOf({ hours }) });
      return inbox.next(client.user.managers[0]);
    };
    const [late, correction] = [await mailFor(8), await mailFor(6)];

    expect(late.subject).toMatch(/^\[Late\] Employee \d+: report \(8 h\)/);
    expect(late.text).toContain('Late. Sent 3 days after that day.');
    expect(correction.subject).toMatch(/^\[Correction\] Employee \d+: report \(6 h\)/);
    expect(correction.text).toContain('Correction. Revision 2 replaces the earlier report.');
  });

  it("keeps people's text as text", async () => {
    const client = await server.signIn({ name: '<i>Разработчик</i>\r\nBcc: other@example.com' });
    await send(client, MONDAY, { report: reportOf({ description: '<img src=x> & more' }) });

    const mail = await inbox.next(client.user.managers[0]);
    expect(mail.subject).toContain('<i>Разработчик</i> Bcc: other@example.com');
    expect(mail.html).toContain('&#60;img src=x&#62; &#38; more');
    expect(mail.html).not.toContain('<i>');
    expect(inbox.mailsTo('other@example.com')).toEqual([]);
  });
});

describe('delivery', () => {
  it('gives each manager one mail and a link of their own, however often the request is repeated', async () => {
    const managers = ['lead@example.com', 'head@example.com'];
    const client = await server.signIn({ managers });
    const items = { videoFileId: await uploadVideo(client), report: reportOf({}) };

    await Promise.all([send(client, MONDAY, items), send(client, MONDAY, items)]);
    await allMailed(server);
    await send(client, MONDAY, items);
    await allMailed(server);

    const mails = managers.flatMap(inbox.mailsTo);
    expect(mails.map(({ to }) => to)).toEqual(managers);
    expect(linkIn(mails[0])).not.toBe(linkIn(mails[1]));
  });

  it('stores no submission whose delivery job cannot be stored', async () => {
    const client = await server.signIn();
    const alterJobs = (change: string) => server.query(`ALTER TABLE graphile_worker._private_jobs ${change}`);
    await alterJobs(`ADD CONSTRAINT broken CHECK (payload ->> 'userId' <> '${client.user.id}')`);

    const { status } = await client.post(`/days/${MONDAY}/send`, { report: reportOf({}) });

    await alterJobs('DROP CONSTRAINT broken');
    expect(status).toBe(500);
    expect((await client.get(`/days/${MONDAY}/submitted`)).body).toEqual([]);
  });

  it('goes once the mail server is back', async () => {
    const client = await server.signIn({ managers: ['patient@example.com'] });
    await inbox.stop();
    expect((await send(client, MONDAY, { report: reportOf({}) })).report.ok).toBe(true);
    await attemptFailed('patient@example.com');

    await inbox.start();
    await allMailed(server);
    expect(inbox.mailsTo('patient@example.com')).toHaveLength(1);
  });

  it('passes a refused address, names it in `check`, and follows when the admin mends it', async () => {
    inbox.refused.add('typo@example.com');
    const client = await server.signIn({ managers: ['typo@example.com', 'second@example.com'] });
    await send(client, MONDAY, { report: reportOf({}) });
    await inbox.next('second@example.com');
    await attemptFailed('typo@example.com');

    const check = await server.admin('check');
    expect(check.code).toBe(1);
    expect(check.stdout).toMatch(/Deliveries to typo@example\.com: 1 mail waiting after \d attempts?: .*550/);

    await setManagers(client, ['first@example.com', 'second@example.com']);
    await allMailed(server);
    expect(inbox.mailsTo('first@example.com')).toHaveLength(1);
    expect(inbox.mailsTo('second@example.com')).toHaveLength(1);
    expect((await server.admin('check')).stdout).toContain('Deliveries: none is failing');
  });

  it('passes an address whose mails hang, and later sends those in order', async () => {
    const sender = server.app.get(MailSender);
    const sendMail = sender.send.bind(sender);
    vi.spyOn(sender, 'send').mockImplementation(async (mail) => {
      if (mail.to === 'slow@example.com')
        await waitFor('the other mail', () => inbox.mailsTo('quick@example.com')[0]);
      await sendMail(mail);
    });
    const client = await server.signIn({ managers: ['slow@example.com'] });
    for (const hours of [1, 2, 3, 4, 5]) await send(client, MONDAY, { report: reportOf({ hours }) });

    await send(await server.signIn({ managers: ['quick@example.com'] }), MONDAY, { report: reportOf({}) });

    await allMailed(server);
    const totals = inbox.mailsTo('slow@example.com').map(({ text }) => /Total: (\d)/.exec(text)[1]);
    expect(totals).toEqual(['1', '2', '3', '4', '5']);
  });

  it('waits until the sender has a manager', async () => {
    const client = await server.signIn({ managers: [] });
    await send(client, MONDAY, { report: reportOf({}) });
    await allMailed(server);

    await setManagers(client, ['new@example.com']);
    await server.runScheduled('forward-waiting-submissions');
    await server.runScheduled('forward-waiting-submissions');
    await allMailed(server);
    expect(inbox.mailsTo('new@example.com')).toHaveLength(1);
  });

  it('is repeated as the same message after a server died in mid-attempt, and both links work', async () => {
    const client = await server.signIn({ managers: ['twice@example.com'] });
    await send(client, MONDAY, { report: reportOf({}) });
    await allMailed(server);

    await server.query(
      "UPDATE deliveries SET due_at = now(), mailed_at = NULL WHERE recipient = 'twice@example.com'",
    );
    await server.runScheduled('wake-overdue-deliveries');
    await allMailed(server);

    const [first, second] = inbox.mailsTo('twice@example.com');
    expect(second.messageId).toBe(first.messageId);
    for (const mail of [first, second]) expect((await server.nobody.get(linkIn(mail))).status).toBe(200);
  });

  it('never waits more than half an hour between attempts', () => {
    expect([0, 1, 5, 11, 100_000].map((failures) => retryDelayMs(failures) / 1000)).toEqual([
      1, 2, 32, 1800, 1800,
    ]);
  });
});
