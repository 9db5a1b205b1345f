import type { EntryTally, ImportantEntry } from '@/lib/summaries';

import type { DayMarks } from './calendarEntries';
import { type DateRange, listDates } from './dates';
import { getMonthKey, getYearRange } from './months';

const INDEX_TITLE_COUNT = 3;

/** The marks of the days that have entries, by date. */
export type MonthMarks = Record<string, DayMarks>;

export type MonthSummary = {
  monthKey: string;
  scheduleCount: number;
  meetingCount: number;
  openActionCount: number;
  importantEntries: ImportantEntry[];
};

export type YearIndexRows = {
  tallies: EntryTally[];
  importantEntries: ImportantEntry[];
  openActionCounts: { monthKey: string; rowCount: number }[];
};

/** Returns one object per month, so that an unchanged month keeps its identity in the query cache. */
export function groupMarksByMonth(tallies: EntryTally[], year: string): Record<string, MonthMarks> {
  const yearRange = getYearRange(year);
  const marksByMonth: Record<string, MonthMarks> = {};

  for (const tally of tallies) {
    const firstDate = tally.firstDate < yearRange.firstDate ? yearRange.firstDate : tally.firstDate;
    const lastDate = tally.lastDate > yearRange.lastDate ? yearRange.lastDate : tally.lastDate;
    for (const date of firstDate === lastDate ? [firstDate] : listDates({ firstDate, lastDate })) {
      const monthMarks = (marksByMonth[getMonthKey(date)] ??= {});
      const marks = (monthMarks[date] ??= { scheduleCount: 0, meetingCount: 0, important: false });
      marks[`${tally.kind}Count`] += tally.entryCount;
      marks.important ||= tally.important;
    }
  }
  return marksByMonth;
}

/** A multi-day schedule counts once in each month that it touches. */
export function summarizeMonth(
  { tallies, importantEntries, openActionCounts }: YearIndexRows,
  monthKey: string,
): MonthSummary {
  function touchesMonth({ firstDate, lastDate }: DateRange): boolean {
    return getMonthKey(firstDate) <= monthKey && monthKey <= getMonthKey(lastDate);
  }

  const summary = {
    monthKey,
    scheduleCount: 0,
    meetingCount: 0,
    openActionCount: openActionCounts.find((row) => row.monthKey === monthKey)?.rowCount ?? 0,
    importantEntries: importantEntries.filter(touchesMonth).slice(0, INDEX_TITLE_COUNT),
  };
  for (const tally of tallies.filter(touchesMonth))
    summary[`${tally.kind}Count`] += tally.entryCount;
  return summary;
}
