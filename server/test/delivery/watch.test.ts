import { basename } from 'node:path';

import { afterAll, describe, expect, it } from 'vitest';

import { CLIP, MONDAY, reportOf, send, startWithProjects, uploadVideo } from '../submissions/fixtures.ts';
import { allMailed, linkIn } from './fixtures.ts';

const server = await startWithProjects();
const { inbox, nobody } = server;
afterAll(server.stop);

async function linkFor(client, items, manager = client.user.managers[0]) {
  await send(client, MONDAY, items);
  return linkIn(await inbox.next(manager));
}

async function sentDay(fields = {}, report = reportOf({})) {
  const client = await server.signIn(fields);
  const videoFileId = await uploadVideo(client);
  return { client, videoFileId, link: await linkFor(client, { videoFileId, report }) };
}

async function letDaysPass({ user }, days: number) {
  await allMailed(server);
  await server.query(
    `WITH aged AS (UPDATE deliveries SET mailed_at = mailed_at - $2::interval WHERE recipient = $1 RETURNING id)
     UPDATE watch_links SET expires_at = expires_at - $2::interval FROM aged WHERE delivery_id = aged.id`,
    [user.managers[0], `${days * 24} hours`],
  );
}

const replaceManager = ({ user }) =>
  server.query("UPDATE users SET managers = '{successor@example.com}' WHERE id = $1", [user.id]);

const { link } = await sentDay(
  { name: 'Тест "QA"/<b>' },
  reportOf({ description: '<script>alert(1)</script>' }),
);

describe('the watch page', () => {
  it("shows the video and the report without signing in, people's text as text", async () => {
    const { status, headers, body } = await nobody.get(link);
    expect(status).toBe(200);
    expect(headers).toMatchObject({ 'cache-control': 'no-store', 'referrer-policy': 'no-referrer' });
    expect(body).toContain(`src="${new URL(link).pathname}/video"`);
    expect(body).toMatch(/Monday, 3 March 2025.*Payments.*&#60;script&#62;alert\(1\).*8 h/s);
    expect(body).not.toContain('<b>');
  });

  it('leaves its token in no log and no table', async () => {
    await Promise.all([nobody.get(link), nobody.get(`${link}/video`), nobody.get(`${link}/nothing`)]);
    const stored = await server.query('SELECT * FROM watch_links JOIN deliveries ON id = delivery_id');
    expect(server.logs.join() + JSON.stringify(stored)).not.toContain(basename(link));
  });

  it.each(['', '/video', '/download'])('answers 404 for a wrong token at "%s"', async (rest) => {
    expect((await nobody.get(link.slice(0, -1) + rest)).status).toBe(404);
  });

  it("says that a report was replaced, and shows the correction beside the day's video", async () => {
    const { client, link } = await sentDay();
    const correction = await linkFor(client, { report: reportOf({ description: 'Second thoughts' }) });

    expect((await nobody.get(link)).body).toMatch(/This report was corrected on .* and no longer counts/);
    expect((await nobody.get(correction)).body).toMatch(/Correction.*<video.*Second thoughts/s);
  });

  it('joins items that were sent apart only for a manager who got both', async () => {
    const { client } = await sentDay();
    const secondVideo = await linkFor(client, { videoFileId: await uploadVideo(client) });
    await replaceManager(client);
    const thirdVideo = await linkFor(
      client,
      { videoFileId: await uploadVideo(client) },
      'successor@example.com',
    );

    expect((await nobody.get(secondVideo)).body).toContain('Retry refunds');
    expect((await nobody.get(thirdVideo)).body).not.toContain('Retry refunds');
  });

  it('keeps the report once the video has been removed', async () => {
    const { link, videoFileId } = await sentDay();
    await server.query('UPDATE uploads SET removed_at = now() WHERE id = $1', [videoFileId]);

    expect((await nobody.get(link)).body).toMatch(/This video has been removed.*Retry refunds/s);
    expect((await nobody.get(`${link}/video`)).status).toBe(410);
  });
});

describe('the video', () => {
  const size = CLIP.length;

  it.each([
    [{}, 200, 0, size],
    [{ range: 'bytes=0-' }, 206, 0, size],
    [{ range: 'bytes=0-0' }, 206, 0, 1],
    [{ range: 'bytes=100-199' }, 206, 100, 200],
    [{ range: 'bytes=-50' }, 206, size - 50, size],
    [{ range: 'bytes=-99999999' }, 200, 0, size],
    [{ range: 'bytes=100-99999999' }, 206, 100, size],
    [{ range: 'bytes=0-9,50-59' }, 200, 0, size],
    [{ range: 'bytes=100-', 'if-range': '"another video"' }, 200, 0, size],
  ])('answers %j with %i and bytes %i to %i', async (headers, status, start, end) => {
    const response = await fetch(`${link}/video`, { headers });
    expect(response.status).toBe(status);
    expect(response.headers.get('content-range')).toBe(
      status === 206 ? `bytes ${start}-${end - 1}/${size}` : null,
    );
    expect(CLIP.subarray(start, end).equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  });

  it('refuses a range past its end', async () => {
    const reply = await nobody.get(`${link}/video`, { range: `bytes=${size}-` });
    expect(reply).toMatchObject({ status: 416, headers: { 'content-range': `bytes */${size}` } });
  });

  it.each(['video', 'download'])('is served as nothing but video at /%s', async (path) => {
    const { headers } = await nobody.request('HEAD', `${link}/${path}`, undefined, { accept: 'text/html' });
    expect(headers).toMatchObject({
      'content-type': 'video/mp4',
      'content-length': String(size),
      'x-content-type-options': 'nosniff',
    });
  });

  it('downloads under the day and the name', async () => {
    const { headers } = await nobody.get(`${link}/download`);
    expect(decodeURIComponent(headers['content-disposition'])).toMatch(
      /^attachment;.*'2025-03-03 Тест QA b\.mp4$/,
    );
  });
});

describe('an expired link', () => {
  it('shows nothing from the 30th day on', async () => {
    const { client, link } = await sentDay();
    await letDaysPass(client, 29);
    expect((await nobody.get(link)).status).toBe(200);
    expect((await nobody.post(link)).status).toBe(303);

    await letDaysPass(client, 1);
    const page = await nobody.get(link);
    expect(page).toMatchObject({ status: 410, body: expect.stringContaining('Mail me a fresh link') });
    expect(page.body).not.toMatch(/Employee|example\.com|Retry refunds/);
    expect((await nobody.get(`${link}/video`)).status).toBe(410);
    expect((await nobody.get(`${link}/download`)).status).toBe(410);
  });

  it('mails one fresh link an hour, however often it is asked', async () => {
    const { client, link } = await sentDay();
    await letDaysPass(client, 30);

    const racing = await Promise.all([nobody.post(link), nobody.post(link)]);
    await allMailed(server);
    expect(racing.map(({ status }) => status).sort()).toEqual([200, 429]);
    expect(await nobody.post(link)).toMatchObject({ status: 429, headers: { 'retry-after': '3600' } });

    const [, fresh, ...further] = inbox.mailsTo(client.user.managers[0]);
    expect(further).toEqual([]);
    expect((await nobody.get(linkIn(fresh))).status).toBe(200);
    expect((await nobody.get(link)).status).toBe(410);
  });

  it('is not renewed for a former manager', async () => {
    const { client, link } = await sentDay();
    await letDaysPass(client, 30);
    await replaceManager(client);

    expect((await nobody.get(link)).body).toContain('it cannot be renewed');
    expect((await nobody.post(link)).status).toBe(403);
    await allMailed(server);
    expect(inbox.mailsTo(client.user.managers[0])).toHaveLength(1);
  });
});
