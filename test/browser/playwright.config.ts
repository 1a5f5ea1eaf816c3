import { defineConfig } from '@playwright/test';

import { chromiumPath } from './support/chromiumPath.ts';

// Tests and browser share a zone in which it is about noon, so that no run crosses midnight. Workers inherit it.
const hoursPastNoon = new Date().getUTCHours() - 12;
process.env.TZ = process.env.NOON_ZONE ??= `Etc/GMT${hoursPastNoon < 0 ? '' : '+'}${hoursPastNoon}`;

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
    launchOptions: {
      executablePath: chromiumPath(),
      // An emulated GPU, and the address bar's pages in each new window, cost a third of a test's time.
      args: ['--disable-gpu', '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup'],
    },
  },
});
