import { defineConfig } from '@playwright/test';

import { chromiumPath } from './support/chromiumPath.ts';

export default defineConfig({
  fullyParallel: true,
  // Each worker runs a server and a browser of its own.
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 45_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath() },
  },
});
