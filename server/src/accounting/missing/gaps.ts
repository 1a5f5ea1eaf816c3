import { type Day, localDay } from '@shiftreel/core';

import type { User } from '../../users/user.entity.ts';

export interface SentDay {
  userId: string;
  day: Day;
  video: boolean;
  report: boolean;
}

export interface Gap {
  user: User;
  day: Day;
  /** "video", "report" or "video and report". */
  missing: string;
}

/** By person, then by day. Nobody owes a day before they joined, or a report while theirs are switched off. */
export function findGaps(users: readonly User[], days: readonly Day[], sentDays: readonly SentDay[]): Gap[] {
  const sentByKey = new Map(sentDays.map((sent) => [sent.userId + sent.day, sent]));
  return users.flatMap((user) => {
    const joinedOn = localDay(user.createdAt);
    return days
      .filter((day) => day >= joinedOn)
      .map((day) => ({ user, day, missing: missingItems(user, sentByKey.get(user.id + day)) }))
      .filter(({ missing }) => missing);
  });
}

function missingItems({ reportEnabled }: User, sent: SentDay | undefined): string {
  return [!sent?.video && 'video', reportEnabled && !sent?.report && 'report'].filter(Boolean).join(' and ');
}

export function groupGaps<Key>(gaps: readonly Gap[], keysOf: (gap: Gap) => Key[]): Map<Key, Gap[]> {
  const groups = new Map(gaps.flatMap(keysOf).map((key): [Key, Gap[]] => [key, []]));
  for (const gap of gaps) for (const key of keysOf(gap)) groups.get(key)?.push(gap);
  return groups;
}
