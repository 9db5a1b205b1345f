import { MAX_LENGTH } from '@/lib/limits';

import type { WallClock } from './clock';
import { formatDate } from './dateFormat';
import { addDays } from './dates';
import { collapseWhitespace, isBlank, truncateText } from './text';
import { formatTime } from './times';

/** Returns the first non-empty line of `body`, cut to the title limit. */
export function getDefaultNoteTitle(body: string): string {
  return truncateText(/\S.*/.exec(body)?.[0] ?? '', MAX_LENGTH.title).trimEnd();
}

/** The excerpt omits a first line that serves as the title. */
export function getNoteHeading(
  storedTitle: string,
  body: string,
): { title: string; excerpt: string } {
  if (!isBlank(storedTitle)) return { title: storedTitle, excerpt: collapseWhitespace(body) };
  const title = getDefaultNoteTitle(body);
  return {
    title: title || 'Untitled note',
    excerpt: collapseWhitespace(body.trimStart().slice(title.length)),
  };
}

/** "Today, 08:41", "Yesterday" or "2 March". */
export function formatEditTime({ date, time }: WallClock, today: string): string {
  if (date === today) return `Today, ${formatTime(time)}`;
  return date === addDays(today, -1) ? 'Yesterday' : formatDate(date, today);
}
