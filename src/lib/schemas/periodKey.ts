import { DateTime } from 'luxon';

const PERIOD_KEY_PATTERNS = {
  year: /^\d{4}$/,
  month: /^\d{4}-\d{2}$/,
  yearGoal: /^\d{4}-\d{2}$/,
  // An ISO week when weeks start on Monday, and the date of the Sunday otherwise.
  week: /^\d{4}-(W\d{2}|\d{2}-\d{2})$/,
  day: /^\d{4}-\d{2}-\d{2}$/,
};

type ScopedPeriodKey = { scope: keyof typeof PERIOD_KEY_PATTERNS; periodKey: string };

export function isPeriodKeyValid({ scope, periodKey }: ScopedPeriodKey): boolean {
  return (
    PERIOD_KEY_PATTERNS[scope].test(periodKey) &&
    DateTime.fromISO(periodKey, { zone: 'utc' }).isValid
  );
}
