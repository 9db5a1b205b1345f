import type { CalendarEntry } from '@/lib/summaries';

import {
  filterEntriesOnDate,
  getLastDate,
  isMultiDay,
  sortImportantFirst,
} from './calendarEntries';

/** The lanes of bars that a Month row shows. Further bars count towards "+N more". */
export const MONTH_LANE_COUNT = 2;
const MONTH_CELL_LINE_COUNT = 3;
/** One title and "+N more" always fit, however many bars pass through the cell. */
const MIN_TITLE_LINE_COUNT = 2;

/** The part of a multi-day schedule that falls in one week. */
export type SpanBar = { entry: CalendarEntry; lane: number; firstIndex: number; lastIndex: number };

export type MonthCellLayout = {
  /** The lines at the top of the cell that bars take. */
  laneCount: number;
  entries: CalendarEntry[];
  hiddenCount: number;
};

/** Puts each multi-day entry of the week in the first lane where it overlaps no other. */
export function layoutSpanBars(entries: CalendarEntry[], weekDates: string[]): SpanBar[] {
  const bars: SpanBar[] = [];
  for (const entry of sortImportantFirst(entries.filter(isMultiDay))) {
    const firstIndex = weekDates.findIndex((date) => date >= entry.date);
    const lastIndex = weekDates.findLastIndex((date) => date <= getLastDate(entry));
    if (firstIndex === -1 || lastIndex === -1) continue;

    const takenLanes = bars
      .filter((bar) => bar.firstIndex <= lastIndex && firstIndex <= bar.lastIndex)
      .map((bar) => bar.lane);
    let lane = 0;
    while (takenLanes.includes(lane)) lane += 1;
    bars.push({ entry, lane, firstIndex, lastIndex });
  }
  return bars;
}

export function countLanes(bars: SpanBar[]): number {
  return Math.max(0, ...bars.map((bar) => bar.lane + 1));
}

export function listSingleDayEntries(entries: CalendarEntry[], date: string): CalendarEntry[] {
  return filterEntriesOnDate(entries, date).filter((entry) => !isMultiDay(entry));
}

export function layoutMonthCell(
  dayEntries: CalendarEntry[],
  visibleBars: SpanBar[],
): MonthCellLayout {
  const dayBars = visibleBars.filter((bar) => dayEntries.includes(bar.entry));
  const laneCount = countLanes(dayBars);
  const lineCount = Math.max(MONTH_CELL_LINE_COUNT - laneCount, MIN_TITLE_LINE_COUNT);
  const remainingCount = dayEntries.length - dayBars.length;
  const entries = sortImportantFirst(dayEntries.filter((entry) => !isMultiDay(entry))).slice(
    0,
    remainingCount > lineCount ? lineCount - 1 : lineCount,
  );
  return { laneCount, entries, hiddenCount: remainingCount - entries.length };
}
