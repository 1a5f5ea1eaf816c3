import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import { type BrowserContext, type FileChooser, type Page, test } from '@playwright/test';

import { apiClient, codeIn, sessionByMail } from '../../support/apiClient.ts';
import type { Inbox } from '../../support/inbox.ts';

/** A path, or a file's bytes. */
export type VideoFile = string | Buffer;
export type Size = 'Platform limit' | { megabytes: number } | { percent: number };

/** Signs in over HTTP and leaves the session where the app finds it on its first load. Gives the user's client. */
export async function signInAhead(context: BrowserContext, url: string, inbox: Inbox, account: string) {
  const session = await sessionByMail(url, inbox, account);
  await context.setStorageState({
    cookies: [],
    origins: [{ origin: url, localStorage: [{ name: 'session', value: JSON.stringify(session) }] }],
  });
  return apiClient(url, session.platformToken);
}

/** Playwright takes seconds to hand a large buffer to the page. */
async function onDisk(bytes: Buffer) {
  const path = test.info().outputPath(`${randomUUID()}.mp4`);
  await writeFile(path, bytes);
  return path;
}

/** The steps of signing in and of the video flow, as a user takes them. */
export class AppDriver {
  constructor(readonly page: Page) {}

  button(name: string) {
    return this.page.getByRole('button', { name, exact: true });
  }

  get prediction() {
    return this.page.getByRole('status', { name: 'Predicted size' });
  }

  get videoSection() {
    return this.page.getByRole('region', { name: 'Video' });
  }

  async askForCode(account: string) {
    await this.button('Continue with messenger').click();
    await this.page.getByLabel('Phone or e-mail').fill(account);
    await this.button('Send code').click();
  }

  async signIn(inbox: Inbox, account: string) {
    await this.askForCode(account);
    const code = codeIn((await inbox.next(account)).text) ?? assert.fail('The mail holds no code');
    await this.page.getByLabel('Code').fill(code);
    await this.button('Continue').click();
  }

  async openPicker(): Promise<FileChooser> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.button('Pick video').click(),
    ]);
    return chooser;
  }

  async pickVideo(file: VideoFile) {
    const chooser = await this.openPicker();
    await chooser.setFiles(typeof file === 'string' ? file : await onDisk(file));
  }

  /** Drags files from the desktop onto the window. */
  async dropFiles(...paths: string[]) {
    const devTools = await this.page.context().newCDPSession(this.page);
    const data = { items: [], files: paths, dragOperationsMask: 1 };
    for (const type of ['dragEnter', 'dragOver', 'drop'] as const) {
      await devTools.send('Input.dispatchDragEvent', { type, x: 100, y: 100, data });
    }
  }

  async chooseSize(size: Size) {
    const mode = (name: string) => this.page.getByRole('radio', { name }).click();
    const fill = (name: string, value: number) =>
      this.page.getByRole('textbox', { name }).fill(String(value));
    if (size === 'Platform limit') {
      await mode(size);
    } else if ('megabytes' in size) {
      await mode('Megabytes');
      await fill('Size in megabytes', size.megabytes);
    } else {
      await mode('Percent');
      await fill('Percent of the original', size.percent);
    }
  }

  /** From Home or Day, up to the moment when Day shows the job. */
  async startVideo(file: VideoFile, size: Size) {
    await this.pickVideo(file);
    await this.chooseSize(size);
    await this.button('Compress').click();
    await this.videoSection.waitFor();
  }
}
