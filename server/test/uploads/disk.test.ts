import { MB } from '@shiftreel/core';
import { expect, test } from 'vitest';

import { paddedClip } from '../../../test/clips/clips.ts';
import { waitFor } from '../../../test/support/waitFor.ts';
import { VideoStore } from '../../src/uploads/stores/video-store.ts';
import { testStore } from './store-suite.ts';
import { startTwoServers } from './two-servers.ts';

const { first, second } = await startTwoServers();

testStore(first.app.get(VideoStore));

test('a server takes over from another, which then shuts down mid-upload and loses nothing', async () => {
  const video = paddedClip('tiny', MB);
  const upload = await first.open(video);

  const halfOpen = upload.beginPut();
  await halfOpen.sendUpTo(1000);
  await first.waitUntilStored(upload, 1000);
  const running = upload.via(second.url).beginPut(1000);
  await running.sendUpTo(2000);
  expect(await halfOpen.status).toBeNull();

  await waitFor('the takeover', async () => (await first.rowOf(upload)).epoch === 2);
  expect(await second.stop()).toBe(0);
  expect(await running.status).toBeNull();
  expect(second.output()).not.toContain('"level":"error"');
  expect(await first.rowOf(upload)).toMatchObject({ stored_bytes: 2000, writer: 'none' });

  expect((await upload.put(2000)).status).toBe(200);
  expect(await first.holds(upload, video)).toBe(true);
});
