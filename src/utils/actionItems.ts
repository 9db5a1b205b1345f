import type { ActionItem } from '@/lib/schemas/actionItem';
import type { WeekStart } from '@/lib/schemas/settings';

import { getTimestamp } from './clock';
import { formatShortDate, formatShortWeekdayDate } from './dateFormat';
import { addDays, countDaysBetween, getWeekdayIndex } from './dates';
import { formatCount } from './text';
import { getWeekRange } from './weeks';

const FRIDAY_INDEX = 5;

export function buildCompletion(done: boolean): Pick<ActionItem, 'done' | 'doneAt'> {
  return { done, doneAt: done ? getTimestamp() : null };
}

export function isOverdue({ due, done }: ActionItem, today: string): boolean {
  return !done && due !== null && due < today;
}

/** "2 days late", "Today", "Fri 12 Mar" within a week, "31 Mar" otherwise, or null without a date. */
export function formatDueDate(actionItem: ActionItem, today: string): string | null {
  const { due } = actionItem;
  if (due === null) return null;
  const dayCount = countDaysBetween(today, due);
  if (isOverdue(actionItem, today)) return `${formatCount(-dayCount, 'day')} late`;
  if (dayCount === 0) return 'Today';
  return dayCount > 0 && dayCount <= 7
    ? formatShortWeekdayDate(due, today)
    : formatShortDate(due, today);
}

export function getDueGroupTitle(due: string | null, today: string, weekStart: WeekStart): string {
  if (due === null) return 'No due date';
  if (due < today) return 'Overdue';
  if (due === today) return 'Today';
  const { lastDate } = getWeekRange(today, weekStart);
  if (due <= lastDate) return 'This week';
  return due <= addDays(lastDate, 7) ? 'Next week' : 'Later';
}

/** Splits free text such as "Mina, Omar <omar@example.com> and Priya" into distinct names. */
export function splitParticipants(participants: string): string[] {
  const names = participants.replace(/<[^>]*>/g, '').split(/[,;\n，、；]|\s(?:and|&)\s/);
  return [...new Set(names.map((name) => name.trim()).filter(Boolean))];
}

/** Friday is left out on the days when another choice has the same date. */
export function listDueDateChoices(today: string): { label: string; date: string }[] {
  const daysUntilFriday = (FRIDAY_INDEX - getWeekdayIndex(today) + 7) % 7;
  return [
    { label: 'Today', date: today },
    { label: 'Tomorrow', date: addDays(today, 1) },
    ...(daysUntilFriday > 1 ? [{ label: 'Friday', date: addDays(today, daysUntilFriday) }] : []),
    { label: 'In a week', date: addDays(today, 7) },
  ];
}
