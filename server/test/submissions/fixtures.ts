import { randomUUID } from 'node:crypto';

import type { ReportLine } from '@shiftreel/core';

import { clipBytes } from '../../../test/clips/clips.ts';
import type { ApiClient } from '../../../test/support/apiClient.ts';
import { startServer } from '../../../test/support/startServer.ts';
import { openUpload } from '../uploads/upload-client.ts';

export const MONDAY = '2025-03-03';
export const TUESDAY = '2025-03-04';
export const CLIP = clipBytes('tiny');

export async function startWithProjects(options?: Parameters<typeof startServer>[0]) {
  const server = await startServer(options);
  await server.addProject('PAY', { name: 'Payments' });
  await server.addProject('WEB', { name: 'Storefront' });
  return server;
}

/** A valid report, but for what `lines` changes. */
export function reportOf(...lines: Partial<ReportLine>[]) {
  const line = { source: 'Manual', commitShas: [], projectId: 'PAY', hours: 8, description: 'Retry refunds' };
  return {
    id: randomUUID(),
    lines: lines.map((fields, index) => ({ id: `line-${index}`, ...line, ...fields })),
  };
}

export async function uploadVideo(client: ApiClient, bytes = CLIP): Promise<string> {
  const upload = await openUpload(client, bytes);
  return (await upload.put()).body.platformFileId;
}

export async function send(client: ApiClient, day: string, items: object) {
  return (await client.post(`/days/${day}/send`, items)).body;
}
