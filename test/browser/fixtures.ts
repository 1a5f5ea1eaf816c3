import { test as base, expect } from '@playwright/test';

import type { ApiClient } from '../support/apiClient.ts';
import type { FaultyProxy } from '../support/faultyProxy.ts';
import { AppDriver, signInAhead } from './support/AppDriver.ts';
import { type Employee, type Site, startSite } from './support/site.ts';

export { expect };

/** What Chromium itself logs for a request that failed or was refused. */
export const FAILED_REQUEST = /^Failed to load resource/;

interface Fixtures {
  /** For `test.use`. */
  reportEnabled: boolean;
  /** A user of this test's own, with a manager of their own. */
  employee: Employee;
  /** Signs the browser in as `employee`, and calls the server in the same session. */
  api: ApiClient;
  /** `page`, signed in and on Home. Without `app` or `api`, `page` is signed out. */
  app: AppDriver;
  /** The proxy between browser and server, with only this test's requests. */
  network: FaultyProxy;
  /** Any console error or warning that matches none of these fails the test. Push to allow one. */
  allowedLogs: RegExp[];
}

export const test = base.extend<Fixtures, { site: Site }>({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const site = await startSite();
      await use(site);
      await site.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ site }, use) => use(site.url),

  reportEnabled: [true, { option: true }],

  employee: async ({ site, reportEnabled }, use) => use(await site.addEmployee({ reportEnabled })),

  api: async ({ context, site, employee }, use) =>
    use(await signInAhead(context, site.url, site.inbox, employee.email)),

  app: async ({ page, api }, use) => {
    expect(api.token).toBeTruthy();
    const app = new AppDriver(page);
    await page.goto('/');
    await app.button('Pick video').waitFor();
    await use(app);
  },

  network: async ({ site: { proxy } }, use) => {
    proxy.requests.length = 0;
    await use(proxy);
    proxy.faultFor = () => undefined;
  },

  allowedLogs: [
    async ({ context }, use) => {
      const [allowed, logs]: [RegExp[], string[]] = [[], []];
      context.on('weberror', (thrown) => logs.push(String(thrown.error())));
      context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) logs.push(message.text());
      });
      await use(allowed);
      const unexpected = logs.filter((log) => !allowed.some((pattern) => pattern.test(log)));
      expect(unexpected, 'errors and warnings in the console').toEqual([]);
    },
    { auto: true },
  ],
});
