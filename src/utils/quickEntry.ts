import { casual, GB, type ParsedResult } from 'chrono-node/en';

import { formatShortWeekdayDate } from './dateFormat';
import { addDays, countDaysBetween, isSupportedDate } from './dates';
import { collapseWhitespace, joinDetails } from './text';
import { formatTimeRange } from './times';

/** They differ only in whether 3/4 is in March or in April. */
const PARSER = new Intl.DateTimeFormat().resolvedOptions().locale.startsWith('en-US') ? casual : GB;

/** In a work diary, "at 3" means the afternoon. */
const LAST_IMPLIED_AFTERNOON_HOUR = 6;

const DAY_AND_MONTH_AFTER_TIME =
  /((?:[ap]m|:\d\d)\s*(?:[-–]|to)\s*)(\d{1,2}) ((?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*)/i;

type ParsedComponents = ParsedResult['start'];

export type QuickEntry = {
  title: string;
  date: string;
  endDate: string | null;
  start: string | null;
  end: string | null;
};

function padNumber(value: number | null, length = 2): string {
  return String(value ?? 0).padStart(length, '0');
}

function readDate(components: ParsedComponents): string {
  return `${padNumber(components.get('year'), 4)}-${padNumber(components.get('month'))}-${padNumber(components.get('day'))}`;
}

/** An hour without AM or PM is in the afternoon if it is at most `lastAfternoonHour`. */
function readTime(
  components: ParsedComponents | undefined,
  phrase: string,
  lastAfternoonHour: number,
): string | null {
  if (!components?.isCertain('hour')) return null;
  const hour = components.get('hour') ?? 0;
  const isAmbiguous = !components.isCertain('meridiem') && !/\b0\d[:.]/.test(phrase);
  const isAfternoon = isAmbiguous && hour >= 1 && hour <= lastAfternoonHour;
  return `${padNumber(isAfternoon ? hour + 12 : hour)}:${padNumber(components.get('minute'))}`;
}

function readTimes(result: ParsedResult | undefined): Pick<QuickEntry, 'start' | 'end'> {
  if (!result) return { start: null, end: null };
  const start = readTime(result.start, result.text, LAST_IMPLIED_AFTERNOON_HOUR);
  // The end of "5:30-7:00" follows its start into the afternoon.
  const isStartImplied = start !== readTime(result.start, result.text, 0);
  return {
    start,
    end: readTime(result.end, result.text, isStartImplied ? 11 : LAST_IMPLIED_AFTERNOON_HOUR),
  };
}

/** Ignores the day that chrono adds to "11:00-1:00", whose end it takes for the morning. */
function countSpannedDays(result: ParsedResult | undefined): number {
  if (!result?.end) return 0;
  const dayCount = countDaysBetween(readDate(result.start), readDate(result.end));
  const endsAtEarlierHour = (result.end.get('hour') ?? 0) < (result.start.get('hour') ?? 0);
  return dayCount === 1 && endsAtEarlierHour ? 0 : dayCount;
}

/** Removes the matched phrases, each with the preposition before it. */
function removePhrases(title: string, results: ParsedResult[]): string {
  const remainder = results.reduceRight(
    (text, { index, text: phrase }) =>
      `${text.slice(0, index).replace(/\b(at|on|from)\s+$/i, '')} ${text.slice(index + phrase.length)}`,
    title,
  );
  return collapseWhitespace(remainder).replace(/^[,:@–\s-]+|[,:@–\s-]+$/g, '');
}

/** Finds a date or a time in a typed title. A time alone applies to `currentDate`. */
export function parseQuickEntry(
  text: string,
  today: string,
  currentDate: string,
): QuickEntry | null {
  // chrono reads the 21 of "9am - 21 April" as an hour. Swapping the two keeps every offset.
  const parserInput = text.replace(DAY_AND_MONTH_AFTER_TIME, '$1$3 $2');
  const results = PARSER.parse(
    parserInput,
    { instant: new Date(`${today}T00:00:00Z`), timezone: 0 },
    { forwardDate: true },
  )
    // Durations such as "for 2 hours" and "now" would be measured from midnight.
    .filter(
      (result) => !/\b(now|hours?|hrs?|min(ute)?s?|sec(ond)?s?)\b|\d\s?[hms]\b/i.test(result.text),
    );
  const dateResult = results.find(
    ({ start }) => start.isCertain('day') || start.isCertain('weekday'),
  );
  const timeResult = results.find(({ start }) => start.isCertain('hour'));
  const usedResults = results.filter((result) => result === dateResult || result === timeResult);
  const title = removePhrases(text, usedResults);
  if (usedResults.length === 0 || title === '') return null;

  const date = dateResult ? readDate(dateResult.start) : currentDate;
  const { start, end } = readTimes(timeResult);
  const dayCount = countSpannedDays(dateResult);
  const isOvernight = start !== null && end !== null && end <= start;
  const lastDate = addDays(date, Math.max(dayCount, Number(isOvernight)));

  if (!isSupportedDate(date) || !isSupportedDate(lastDate)) return null;
  return { title, date, endDate: lastDate === date ? null : lastDate, start, end };
}

/** "Thu 11 Mar · 14:00 – 15:00" */
export function describeQuickEntry(
  { date, endDate, start, end }: QuickEntry,
  today: string,
): string {
  const dates = [date, endDate]
    .filter((value) => value !== null)
    .map((value) => formatShortWeekdayDate(value, today));
  return joinDetails(dates.join(' – '), formatTimeRange(start, end));
}
