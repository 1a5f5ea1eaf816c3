import { type Day, localDay } from '@shiftreel/core';

import { GitRepository, type NewCommit } from '../../test/support/gitRepository.ts';
import { DEVELOPER } from './logins.ts';
import { plannedCommits } from './workdays.ts';

/** Before the evening, today's times shrink towards midnight, so that none lies in the future. */
function authorDate(day: Day, time: string, now: Date): number {
  const at = (clock: string): number => new Date(`${day}T${clock}`).getTime();
  const midnight = at('00:00');
  const scale = Math.min(1, (now.getTime() - midnight) / (at('18:00') - midnight));
  return midnight + (at(time) - midnight) * scale;
}

/** Gives the repository its commits for each of `days` that has none yet. */
export function fillRepository(name: string, path: string, days: readonly Day[], now: Date): void {
  const repository = new GitRepository(path);
  const dates = repository.git(['log', '--all', '--format=%aI']).match(/.+/g) ?? [];
  const filledDays = new Set(dates.map((date) => localDay(date)));
  const commitsOf = (day: Day): NewCommit[] =>
    plannedCommits(day, localDay(now))
      .filter(({ repo }) => repo === name)
      .map(({ time, message }) => ({ message, author: DEVELOPER, authoredAt: authorDate(day, time, now) }));
  repository.commit(days.filter((day) => !filledDays.has(day)).flatMap(commitsOf));
}
