import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { AppDriver } from '../../test/browser/support/AppDriver.ts';
import { chromiumPath } from '../../test/browser/support/chromiumPath.ts';
import { createEnvironment } from '../../test/support/environment.ts';
import { createDevServer } from '../createDevServer.ts';
import { seed } from '../demo/seed.ts';
import { closeADay } from './closeADay.ts';

const root = join(import.meta.dirname, '../..');
const { env, remove } = await createEnvironment({ APP_DIR: process.env.APP_DIR ?? join(root, 'app/dist') });
const server = await createDevServer(env);
const browser = await chromium.launch({
  executablePath: chromiumPath(),
  args: ['--font-render-hinting=none'],
});

try {
  await server.listen(Number(env.PORT), '127.0.0.1');
  await seed(server, new Date());
  const page = await browser.newPage({ viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 });
  await page.goto(String(env.PUBLIC_URL));
  await closeADay(new AppDriver(page), async (name) => {
    await page.mouse.click(0, 0);
    await page.screenshot({ path: join(root, 'docs/screenshots', `${name}.png`), animations: 'disabled' });
  });
} finally {
  await browser.close();
  await server.close();
  await remove();
}
