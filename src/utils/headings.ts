import { formatFullDate, formatRelativeDate, formatWeekday } from './dateFormat';
import { countDaysBetween } from './dates';
import { joinDetails } from './text';

type Heading = { title: string; subtitle: string };

export function getDayHeading(date: string, today: string): Heading {
  const isNearToday = Math.abs(countDaysBetween(today, date)) <= 1;
  return {
    title: formatWeekday(date),
    subtitle: joinDetails(formatFullDate(date), isNearToday && formatRelativeDate(date, today)),
  };
}
