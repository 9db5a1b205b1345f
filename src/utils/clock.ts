/** A `YYYY-MM-DD` date and an `HH:mm` time with no time zone. */
export type WallClock = { date: string; time: string };

function createFormatter(): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  });
}

/** Shared, because creating one per list row is slow on Android. */
let formatter = createFormatter();

/** Converts an ISO timestamp to the time zone that `getWallClock` last read. */
export function convertToWallClock(timestamp: string): WallClock {
  const text = formatter.format(new Date(timestamp));
  const [month, day, year, clockHour, minute] = text.match(/\d+/g) ?? [];
  // The 24-hour setting of iOS overrides the locale, so AM and PM may be absent.
  const dayPeriod = /[AP]M/.exec(text)?.[0];
  const hour = dayPeriod
    ? (Number(clockHour) % 12) + (dayPeriod === 'PM' ? 12 : 0)
    : Number(clockHour);
  return { date: `${year}-${month}-${day}`, time: `${String(hour).padStart(2, '0')}:${minute}` };
}

export function getTimestamp(): string {
  return new Date().toISOString();
}

export function getWallClock(): WallClock {
  // Date on Hermes keeps the zone offset from launch, whereas a new formatter reads it again.
  formatter = createFormatter();
  return convertToWallClock(getTimestamp());
}
