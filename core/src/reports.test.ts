import { expect, it } from 'vitest';

import { reportFaults } from './reports.ts';

const projects = { PAY: { active: true }, OLD: { active: false } };
const codesOf = (...lines) =>
  reportFaults(
    lines.map((line, index) => ({ id: `line-${index}`, projectId: 'PAY', hours: 1, ...line })),
    (id) => projects[id],
  ).map(({ code, lineId }) => [code, lineId]);

it('passes a full day of 24 hours', () => {
  expect(codesOf({ hours: 23.75 }, { hours: 0.25 })).toEqual([]);
});

it('refuses a report without lines, or with more than 24 hours', () => {
  expect(codesOf()).toEqual([['no_lines', undefined]]);
  expect(codesOf({ hours: 24 }, { hours: 0.25 })).toEqual([['too_many_hours', undefined]]);
});

it('names each fault on its line', () => {
  expect(
    codesOf({ projectId: null, hours: 0 }, { projectId: 'OLD' }, { projectId: 'GONE', hours: 1.1 }),
  ).toEqual([
    ['project_missing', 'line-0'],
    ['hours_missing', 'line-0'],
    ['project_closed', 'line-1'],
    ['project_unknown', 'line-2'],
    ['hours_not_quarters', 'line-2'],
  ]);
});
