const LAST_MINUTE_OF_DAY = 24 * 60 - 1;

export const DEFAULT_START_TIME = '09:00';
export const DEFAULT_DURATION_MINUTES = 60;

export const USES_24_HOUR_CLOCK = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  timeZone: 'UTC',
  numberingSystem: 'latn',
})
  .format(Date.UTC(2000, 0, 1, 13))
  .includes('13');

export type TimeParts = { digits: string; dayPeriod: 'AM' | 'PM' | null };

/** Converts `HH:mm` to minutes since midnight. */
function getMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** The result is clamped to the same day, 00:00 through 23:59. */
export function addMinutes(time: string, minuteCount: number): string {
  const minuteOfDay = Math.max(0, Math.min(getMinuteOfDay(time) + minuteCount, LAST_MINUTE_OF_DAY));
  return new Date(minuteOfDay * 60_000).toISOString().slice(11, 16);
}

/** Splits `HH:mm` for display in the locale's 12-hour or 24-hour form. */
export function getTimeParts(time: string): TimeParts {
  if (USES_24_HOUR_CLOCK) return { digits: time, dayPeriod: null };
  const hour = Number(time.slice(0, 2));
  return { digits: `${hour % 12 || 12}${time.slice(2)}`, dayPeriod: hour < 12 ? 'AM' : 'PM' };
}

export function formatTime(time: string): string {
  const { digits, dayPeriod } = getTimeParts(time);
  return dayPeriod === null ? digits : `${digits} ${dayPeriod}`;
}

/** "14:30", or "2:30p" in a 12-hour locale, for a narrow day column. */
export function formatCompactTime(time: string): string {
  const { digits, dayPeriod } = getTimeParts(time);
  return digits + (dayPeriod?.charAt(0).toLowerCase() ?? '');
}

/** "10:00 – 11:00", "10:00", or an empty string when both are null. */
export function formatTimeRange(start: string | null, end: string | null): string {
  return [start, end]
    .filter((time) => time !== null)
    .map(formatTime)
    .join(' – ');
}
