import { totalHours } from '@shiftreel/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { hoursByProject } from './hours-by-project.ts';

const line = (code: string, hours: number, name = code) => ({
  project: { code, name },
  hours,
  description: '',
  commitShas: [],
});

describe('hoursByProject', () => {
  it('sums each project and puts the largest first', () => {
    const lines = [line('WEB', 3), line('PAY', 2.25), line('PAY', 1.5)];
    expect(hoursByProject(lines)).toEqual([
      { name: 'PAY', hours: 3.75, lines: [lines[1], lines[2]] },
      { name: 'WEB', hours: 3, lines: [lines[0]] },
    ]);
  });

  it('keeps apart two projects of the same name', () => {
    const projects = hoursByProject([line('A', 1, 'Support'), line('B', 2, 'Support')]);
    expect(projects.map(({ hours }) => hours)).toEqual([2, 1]);
  });

  it('loses no line and no quarter hour', () => {
    const anyLine = fc
      .tuple(fc.constantFrom('A', 'B', 'C'), fc.integer({ min: 1, max: 32 }))
      .map(([code, quarters]) => line(code, quarters / 4));
    fc.assert(
      fc.property(fc.array(anyLine), (lines) => {
        const projects = hoursByProject(lines);
        expect(totalHours(projects)).toBe(totalHours(lines));
        expect(projects.flatMap((project) => project.lines)).toHaveLength(lines.length);
      }),
    );
  });
});
