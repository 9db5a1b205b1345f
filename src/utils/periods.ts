import type { PlanScope } from '@/lib/schemas/planItem';
import type { WeekStart } from '@/lib/schemas/settings';

import { addDays, addMonths, clampDate, parseDate } from './dates';
import { getMonthKey } from './months';
import { getWeekKey } from './weeks';

const DATE_KEY_LENGTH = 'YYYY-MM-DD'.length;

/** Returns the key of the year, month, week or day that contains `date`. */
export function getPeriodKey(scope: PlanScope, date: string, weekStart: WeekStart): string {
  switch (scope) {
    case 'year':
      return date.slice(0, 4);
    case 'month':
      return getMonthKey(date);
    case 'week':
      return getWeekKey(date, weekStart);
    case 'day':
      return date;
  }
}

export function getPeriodFirstDate(periodKey: string): string {
  return periodKey.length === DATE_KEY_LENGTH ? periodKey : parseDate(periodKey).toISODate();
}

function addPeriods(scope: PlanScope, date: string, periodCount: number): string {
  switch (scope) {
    case 'year':
      return addMonths(date, 12 * periodCount);
    case 'month':
      return addMonths(date, periodCount);
    case 'week':
      return addDays(date, 7 * periodCount);
    case 'day':
      return addDays(date, periodCount);
  }
}

/** Returns the matching date of the previous or next period, or null past the supported years. */
export function getAdjacentDate(
  scope: PlanScope,
  date: string,
  direction: -1 | 1,
  weekStart: WeekStart,
): string | null {
  const adjacentDate = clampDate(addPeriods(scope, date, direction));
  const isSamePeriod =
    getPeriodKey(scope, adjacentDate, weekStart) === getPeriodKey(scope, date, weekStart);
  return isSamePeriod ? null : adjacentDate;
}
