import type { WeekStart } from '@/lib/schemas/settings';
import type { CalendarEntry } from '@/lib/summaries';
import type { MonthRecords } from '@/storage/exportRecords';
import { filterEntriesOnDate, sortImportantFirst } from '@/utils/calendarEntries';
import {
  formatDate,
  formatMonthAndYear,
  formatShortDate,
  formatWeekday,
  listShortWeekdays,
} from '@/utils/dateFormat';
import { getDayOfMonth, listDates } from '@/utils/dates';
import { formatEntryTimes } from '@/utils/entryText';
import { getMonthRange, listMonthWeeks } from '@/utils/months';
import { isBlank, joinDetails } from '@/utils/text';

import {
  joinHeading,
  renderCheckRow,
  renderDocument,
  renderRow,
  renderRowSection,
  renderTextSection,
} from './blocks';
import { type Markup, markup, type MarkupValue } from './markup';

const CELL_TITLE_COUNT = 5;

export const MONTH_SECTIONS = {
  calendar: { label: 'Calendar', icon: 'calendar-outline' },
  goals: { label: 'Goals', icon: 'flag-outline' },
  plan: { label: 'Monthly plan', icon: 'checkmark-circle-outline' },
  memo: { label: 'Monthly memo', icon: 'create-outline' },
  entries: { label: 'Entries by day', icon: 'list-outline' },
} as const;

export type MonthSection = keyof typeof MONTH_SECTIONS;

/** Returns the sections that are not empty, in document order. */
export function listFilledMonthSections({
  goalsText,
  planItems,
  memoText,
  entries,
}: MonthRecords): MonthSection[] {
  const isFilled = {
    calendar: true,
    goals: !isBlank(goalsText),
    plan: planItems.length > 0,
    memo: !isBlank(memoText),
    entries: entries.length > 0,
  };
  return (Object.keys(MONTH_SECTIONS) as MonthSection[]).filter((section) => isFilled[section]);
}

function renderCell({ monthKey, entries }: MonthRecords, date: string): Markup {
  if (!date.startsWith(monthKey)) return markup`<div></div>`;
  const dayEntries = sortImportantFirst(filterEntriesOnDate(entries, date));
  const titles = dayEntries
    .slice(0, CELL_TITLE_COUNT)
    .map(
      ({ kind, important, title }) =>
        markup`<div class="title ${kind}">${important && '★ '}${title}</div>`,
    );
  const hiddenCount = dayEntries.length - titles.length;
  return markup`<div class="day"><b>${getDayOfMonth(date)}</b>${titles}${hiddenCount > 0 && `+${hiddenCount} more`}</div>`;
}

function renderCalendar(records: MonthRecords, weekStart: WeekStart): Markup {
  const weekdays = listShortWeekdays(weekStart).map((weekday) => markup`<div>${weekday}</div>`);
  const weeks = listMonthWeeks(records.monthKey, weekStart).map(
    (week) =>
      markup`<div class="week">${listDates(week).map((date) => renderCell(records, date))}</div>`,
  );
  return markup`<div class="week weekdays">${weekdays}</div>${weeks}`;
}

function renderOutcomeRows(
  { meetings, actionItems }: MonthRecords,
  { id, date }: CalendarEntry,
): Markup[] {
  const decisions = meetings.find((meeting) => meeting.id === id)?.decisions ?? [];
  const decisionRows = decisions.map((text) => renderRow('→', `Decision: ${text}`));
  const actionRows = actionItems
    .filter((actionItem) => actionItem.meetingId === id)
    .map(({ text, owner, due, done }) =>
      renderCheckRow({
        done,
        text: joinDetails(text, owner, due && `due ${formatShortDate(due, date)}`),
      }),
    );
  return [...decisionRows, ...actionRows].map(
    (row) => markup`<div class="plain nested meeting">${row}</div>`,
  );
}

function renderEntryRows(records: MonthRecords, entry: CalendarEntry, date: string): Markup[] {
  const isMeeting = entry.kind === 'meeting';
  const row = markup`<div class="plain ${entry.kind}"><div class="row">
    <div class="lead time">${formatEntryTimes(entry, date)}</div>
    <div class="cell">${entry.important && '★ '}${entry.title}
    <span class="detail">${isMeeting && `· ${joinDetails('Meeting', entry.location)}`}</span></div></div></div>`;
  const outcomeRows = isMeeting ? renderOutcomeRows(records, entry) : [];
  return outcomeRows.length > 0 ? joinHeading(row, outcomeRows) : [row];
}

function renderDayRows(records: MonthRecords, date: string): Markup[] {
  const rows = filterEntriesOnDate(records.entries, date).flatMap((entry) =>
    renderEntryRows(records, entry, date),
  );
  return joinHeading(markup`<h3>${formatWeekday(date)} ${formatDate(date, date)}</h3>`, rows);
}

function renderSection(
  section: MonthSection,
  records: MonthRecords,
  weekStart: WeekStart,
): MarkupValue {
  const { label } = MONTH_SECTIONS[section];
  switch (section) {
    case 'calendar':
      return renderCalendar(records, weekStart);
    case 'goals':
      return renderTextSection(label, records.goalsText);
    case 'plan':
      return renderRowSection(
        label,
        records.planItems.map((item) => renderCheckRow(item)),
      );
    case 'memo':
      return renderTextSection(label, records.memoText);
    case 'entries':
      return renderRowSection(
        label,
        listDates(getMonthRange(records.monthKey)).flatMap((date) => renderDayRows(records, date)),
      );
  }
}

export function buildMonthHtml(
  records: MonthRecords,
  sections: MonthSection[],
  weekStart: WeekStart,
): string {
  return renderDocument({
    tone: 'schedule',
    kind: 'Work diary',
    title: formatMonthAndYear(records.monthKey),
    body: sections.map((section) => renderSection(section, records, weekStart)),
  });
}
