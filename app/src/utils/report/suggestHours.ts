import { type Commit, HOURS_STEP, totalHours } from '@shiftreel/core';

import type { DraftLine } from './Report';

/** The time before a commit counts as work on it, within these bounds: a longer gap held a break. */
const LEAST_MINUTES = 5;
const MOST_MINUTES = 240;
/** Nothing tells when work on the day's first commit began. */
const FIRST_COMMIT_MINUTES = 120;

const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);

function minutesBySha(commits: readonly Commit[]): Map<string, number> {
  return new Map(
    commits.map(({ sha, authoredAt }, index) => {
      const previous = commits[index - 1];
      if (!previous) return [sha, FIRST_COMMIT_MINUTES];
      const gap = (Date.parse(authoredAt) - Date.parse(previous.authoredAt)) / 60_000;
      return [sha, Math.min(MOST_MINUTES, Math.max(LEAST_MINUTES, gap))];
    }),
  );
}

/** A line without commits weighs as much as the average of the others. */
function weightsOf(lines: readonly DraftLine[], commits: readonly Commit[]): number[] {
  const minutes = minutesBySha(commits);
  const timed = lines.map((line) => sum(line.commitShas.map((sha) => minutes.get(sha) ?? 0)));
  const average = sum(timed) / timed.filter(Boolean).length || 1;
  return timed.map((weight) => weight || average);
}

/** Whole shares that add up to `total`: one each first, then by the Sainte-Laguë method. */
function apportion(total: number, weights: readonly number[]): number[] {
  const shares = weights.map((weight) => ({ weight, count: 0 }));
  const claim = ({ weight, count }: (typeof shares)[number]): number => weight / (2 * count + 1);
  for (let given = 0; given < total; given++) {
    const candidates = given < shares.length ? shares.filter(({ count }) => count === 0) : shares;
    candidates.reduce((best, share) => (claim(share) > claim(best) ? share : best)).count += 1;
  }
  return shares.map(({ count }) => count);
}

export function canSuggestHours(lines: readonly DraftLine[], usualHours: number): boolean {
  return lines.some((line) => line.hours === 0) && totalHours(lines) < usualHours;
}

/** Shares what is left of the usual day among the lines without hours. Commits come oldest first. */
export function suggestHours(
  lines: DraftLine[],
  commits: readonly Commit[],
  usualHours: number,
): DraftLine[] {
  if (!canSuggestHours(lines, usualHours)) return lines;
  const empty = lines.filter((line) => line.hours === 0);
  const quarters = apportion((usualHours - totalHours(lines)) / HOURS_STEP, weightsOf(empty, commits));
  return lines.map((line) => {
    const share = quarters[empty.indexOf(line)];
    return share ? { ...line, hours: share * HOURS_STEP } : line;
  });
}
