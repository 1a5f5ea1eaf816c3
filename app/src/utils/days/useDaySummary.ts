import type { Day } from '@shiftreel/core';

import { dayFacts } from './DayFacts';
import { type DaySummary, summariseDay } from './summariseDay';
import { useDerivedFromDays } from './useDerivedFromDays';

export function useDaySummary(date: Day): DaySummary {
  return useDerivedFromDays((workspace) => summariseDay(dayFacts(workspace, date)));
}
