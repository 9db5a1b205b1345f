import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { clockAtom } from '@/atoms/dates';
import { EntryRow } from '@/components/calendar/EntryRow';
import { StatusMessage } from '@/components/feedback/StatusMessage';
import { Card } from '@/components/layout/Card';
import { RowGroup } from '@/components/layout/RowGroup';
import type { CalendarEntry } from '@/lib/summaries';
import { isEntryCurrent } from '@/utils/calendarEntries';

export function DayEntries({
  date,
  entries,
}: {
  date: string;
  entries: CalendarEntry[];
}): ReactNode {
  const clock = useAtomValue(clockAtom);

  if (entries.length === 0) {
    const planName = date === clock.date ? "today's plan" : "the day's plan";
    return (
      <Card>
        <StatusMessage
          icon="book-outline"
          title="No entries yet"
          message={`Add a schedule or a meeting, or start with ${planName}.`}
        />
      </Card>
    );
  }

  return (
    <RowGroup>
      {entries.map((entry) => (
        <EntryRow
          key={entry.id}
          entry={entry}
          date={date}
          chip={
            date === clock.date && isEntryCurrent(entry, clock)
              ? { label: 'Now', tone: entry.kind }
              : undefined
          }
        />
      ))}
    </RowGroup>
  );
}
