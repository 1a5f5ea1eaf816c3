import { MAX_DESCRIPTION_LENGTH } from '@shiftreel/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { findTicketKey } from './ticketKey';
import { groupIntoWorkItems } from './workItems';

const commitsOf = (...messages) =>
  messages.map((message, index) => ({ sha: `sha${index}`, repo: 'shop', message }));

it.each([
  ['PAY-214 Retry refunds', 'PAY-214'],
  ['fix(PAY-214): retry', 'PAY-214'],
  ['Read UTF-8 names for [B2B-7].', 'B2B-7'],
  ['feature/PAY-214_retry', 'PAY-214'],
  ['Use SHA-256 and ISO-8601', null],
  ['Patch CVE-2026', null],
  ['Patch CVE-2026-1234', null],
  ['Move to SDK-4.2 and node-20', null],
])('finds in %j the ticket %s', (subject, key) => {
  expect(findTicketKey(subject)).toBe(key);
});

it('groups by ticket across repositories, and otherwise by repository', () => {
  const items = groupIntoWorkItems([
    { sha: 'a', repo: 'billing-api', message: 'PAY-214 Retry failed refunds' },
    { sha: 'b', repo: 'storefront', message: 'Fix search on small screens' },
    { sha: 'c', repo: 'storefront', message: 'Show refund state (PAY-214)' },
  ]);
  expect(items.map(({ topic, commitShas, description }) => [topic.name, commitShas, description])).toEqual([
    ['PAY-214', ['a', 'c'], 'PAY-214 Retry failed refunds; Show refund state'],
    ['storefront', ['b'], 'Fix search on small screens'],
  ]);
});

it.each([
  [['fix(search)!: handle empty queries.'], 'Handle empty queries'],
  [['feat: add filters (#812)', 'fixup! feat: add filters', 'squash! fixup! Add Filters'], 'Add filters'],
  [
    ['[PAY-2] fix: cap the backoff', 'fix(PAY-2): log it', 'feat(api): PAY-2 - retry'],
    'PAY-2 Cap the backoff; Log it; Retry',
  ],
  [['PAY-2 Split from PAY-21'], 'PAY-2 Split from PAY-21'],
  [['iOS: keep the screen on', 'package.json tidy'], 'iOS: keep the screen on; package.json tidy'],
  [['docs: исправить опечатку'], 'Исправить опечатку'],
  [['WIP', 'wip: ', ''], 'Work on shop'],
  [['Wipe old sessions'], 'Wipe old sessions'],
])('describes %j as %j', (messages, description) => {
  expect(groupIntoWorkItems(commitsOf(...messages)).map((item) => item.description)).toEqual([description]);
});

it('puts every commit in exactly one item, with a description that the platform accepts', () => {
  const subject = fc.oneof(
    fc.lorem({ maxCount: 30 }),
    fc.string({ unit: 'grapheme', maxLength: 1000, size: 'max' }),
  );
  fc.assert(
    fc.property(fc.array(subject, { maxLength: 30, size: 'max' }), (messages) => {
      const items = groupIntoWorkItems(commitsOf(...messages));
      expect(items.flatMap((item) => item.commitShas)).toHaveLength(messages.length);
      for (const { description } of items) {
        expect(description.length).toBeLessThanOrEqual(MAX_DESCRIPTION_LENGTH);
        expect(description.isWellFormed()).toBe(true);
      }
    }),
    { numRuns: 30 },
  );
});
