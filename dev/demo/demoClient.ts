import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import {
  type Commit,
  type Day,
  formatContentRange,
  HEADERS,
  type ReportContent,
  type SubmittedItem,
  type UploadedFile,
  type UploadSession,
} from '@shiftreel/core';

import { SAMPLE_VIDEO } from './files.ts';
import { PROJECT_OF_REPO } from './workdays.ts';

const HOURS_PER_LINE = 4;

interface Call extends RequestInit {
  headers?: Record<string, string>;
}

const post = (body: object): Call => ({
  method: 'POST',
  headers: { 'content-type': 'application/json' },
  body: JSON.stringify(body),
});

/** Sends earlier days through the API, as the app would have. */
export class DemoClient {
  constructor(
    private readonly origin: string,
    private readonly token: string,
  ) {}

  async sendUnlessSent(day: Day, { withVideo }: { withVideo: boolean }): Promise<void> {
    const submitted = await this.call<SubmittedItem[]>(`/days/${day}/submitted`);
    if (submitted.length > 0) return;
    const body = {
      report: await this.reportOf(day),
      videoFileId: withVideo ? await this.uploadVideo() : undefined,
    };
    await this.call(`/days/${day}/send`, post(body));
  }

  private async reportOf(day: Day): Promise<ReportContent> {
    const commits = await this.call<Commit[]>(`/commits?date=${day}`);
    const lines = Object.entries(PROJECT_OF_REPO).map(([name, projectId]) => {
      const own = commits.filter(({ repo }) => repo === name);
      return {
        id: randomUUID(),
        source: 'Commit' as const,
        commitShas: own.map(({ sha }) => sha),
        projectId,
        hours: HOURS_PER_LINE,
        description: own[0]?.message ?? name,
      };
    });
    return { id: randomUUID(), lines };
  }

  private async uploadVideo(): Promise<string> {
    const body = await readFile(SAMPLE_VIDEO);
    const session = await this.call<UploadSession>('/uploads', post({ sizeBytes: body.length }));
    const headers = {
      'content-type': 'application/octet-stream',
      'content-range': formatContentRange({ start: 0, end: body.length, total: body.length }),
    };
    const { pathname } = new URL(session.uploadSessionUrl);
    return (await this.call<UploadedFile>(pathname, { method: 'PUT', headers, body })).platformFileId;
  }

  private async call<Reply>(path: string, call: Call = {}): Promise<Reply> {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    const headers = { authorization: `Bearer ${this.token}`, [HEADERS.timeZone]: timeZone, ...call.headers };
    const reply = await fetch(this.origin + path, { ...call, headers });
    if (!reply.ok) throw new Error(`Seeding failed at ${path}: ${await reply.text()}`);
    return (await reply.json()) as Reply;
  }
}
