import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import { addDays, localDay } from '@shiftreel/core';

import type { ApiClient } from '../../support/apiClient.ts';
import { GitRepository } from '../../support/gitRepository.ts';
import { test as base } from '../fixtures.ts';

export const daysAgo = (count: number) => addDays(localDay(), -count);

/** Sends a report as another device of the same user would. */
export function sendReport(api: ApiClient, date: string, description: string) {
  const line = {
    id: randomUUID(),
    source: 'Manual',
    commitShas: [],
    projectId: 'PAY',
    hours: 7.5,
    description,
  };
  return api.post(`/days/${date}/send`, { report: { id: randomUUID(), lines: [line] } });
}

/** The steps of writing a report, as a user takes them. */
class ReportDriver {
  constructor(private readonly page: Page) {}

  get section() {
    return this.page.getByRole('region', { name: 'Report' });
  }

  get submitted() {
    return this.page.getByRole('region', { name: 'Already submitted' }).getByRole('listitem');
  }

  get descriptions() {
    return this.page.getByRole('textbox', { name: 'Description' });
  }

  line(number: number) {
    return this.page.getByRole('group', { name: `Line ${number}`, exact: true });
  }

  hours(number: number) {
    return this.line(number).getByRole('textbox', { name: 'Hours' });
  }

  openToday() {
    return this.page.getByRole('button', { name: /^Today/ }).click();
  }

  edit() {
    return this.page.getByRole('button', { name: 'Edit report' }).click();
  }

  async chooseProject(number: number, name: string) {
    await this.line(number)
      .getByRole('button', { name: /^Project/ })
      .click();
    await this.page.getByRole('dialog').getByRole('button', { name }).click();
  }

  /** From Day, back to Day with a report of one manual line that is Ready. */
  async writeManual(description = 'Planning') {
    await this.edit();
    await this.page.getByRole('button', { name: 'Add manual line' }).click();
    await this.descriptions.fill(description);
    await this.chooseProject(1, 'Payments');
    await this.hours(1).fill('8');
    await this.page.getByRole('button', { name: 'Ready', exact: true }).click();
  }
}

type Repositories = Record<'billing-api' | 'storefront', GitRepository>;

interface Fixtures {
  report: ReportDriver;
  /** Commits as the test's employee, at a local time of that day. */
  commit: (repository: keyof Repositories, time: string, message: string, date?: string) => void;
  /** Two commits for PAY-214 and one in the storefront. */
  commitUsualDay: (date?: string) => void;
}

export const test = base.extend<Fixtures, { repositories: Repositories }>({
  repositories: [
    async ({ site }, use) => {
      const repositories = { 'billing-api': new GitRepository(), storefront: new GitRepository() };
      await Promise.all(
        Object.entries(repositories).map(([name, { path }]) => site.admin('repos', 'add', name, path)),
      );
      await use(repositories);
      for (const repository of Object.values(repositories)) repository.remove();
    },
    { scope: 'worker' },
  ],

  report: ({ page }, use) => use(new ReportDriver(page)),

  commit: ({ repositories, employee }, use) =>
    use((repository, time, message, date = localDay()) => {
      repositories[repository].commit([{ message, author: employee.email, authoredAt: `${date}T${time}` }]);
    }),

  commitUsualDay: ({ commit }, use) =>
    use((date) => {
      commit('billing-api', '06:00', 'PAY-214 Retry failed refunds', date);
      commit('billing-api', '10:00', 'fix(PAY-214): cap the refund backoff', date);
      commit('storefront', '12:00', 'Fix search on small screens', date);
    }),
});
