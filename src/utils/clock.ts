/** A `YYYY-MM-DD` date and an `HH:mm` time with no time zone. */
export type WallClock = { date: string; time: string };

/**
 * Returns a converter from instants to the device's current time zone. `Date` on Hermes keeps the
 * zone offset from launch, whereas a new `Intl.DateTimeFormat` reads it again.
 */
export function createWallClockConverter(): (instant: Date) => WallClock {
  const formatter = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  });
  return (instant) => {
    const text = formatter.format(instant);
    const [month, day, year, clockHour, minute] = text.match(/\d+/g) ?? [];
    // The 24-hour setting of iOS overrides the locale, so AM and PM may be absent.
    const dayPeriod = /[AP]M/.exec(text)?.[0];
    const hour = dayPeriod
      ? (Number(clockHour) % 12) + (dayPeriod === 'PM' ? 12 : 0)
      : Number(clockHour);
    return { date: `${year}-${month}-${day}`, time: `${String(hour).padStart(2, '0')}:${minute}` };
  };
}

export function getWallClock(instant: Date = new Date()): WallClock {
  return createWallClockConverter()(instant);
}

export function getTimestamp(): string {
  return new Date().toISOString();
}
