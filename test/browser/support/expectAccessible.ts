import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

const INKS = { light: 'rgb(25, 28, 27)', dark: 'rgb(230, 233, 231)' };
const THUMB_PX = 48;

async function violationsIn(page: Page, colorScheme: keyof typeof INKS, rules?: string[]) {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('h1').last()).toHaveCSS('color', INKS[colorScheme]);
  const axe = new AxeBuilder({ page }).setLegacyMode();
  const { violations } = await (rules ? axe.withRules(rules) : axe).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id} in ${colorScheme}: ${html}`));
}

function smallTargets(page: Page) {
  return page
    .locator('button, input, textarea, [role=switch], [role=radio], [role=slider]')
    .filter({ visible: true })
    .evaluateAll(
      (targets: HTMLElement[], least) =>
        targets
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least)
          .map((target) => `too small for a thumb: ${target.ariaLabel ?? target.textContent}`),
      THUMB_PX,
    );
}

/** Waits for `sign`, and checks all that is then on its page, in dark and in light. */
export async function expectAccessible(sign: Locator) {
  await sign.waitFor();
  const page = sign.page();
  const faults = [
    ...(await violationsIn(page, 'dark', ['color-contrast'])),
    ...(await violationsIn(page, 'light')),
    ...(await smallTargets(page)),
  ];
  expect.soft(faults, String(sign)).toEqual([]);
}
