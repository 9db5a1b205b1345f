import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Resolver, useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { type Schedule, scheduleSchema } from '@/lib/schemas/schedule';
import type { SeriesPosition } from '@/storage/series/occurrences';
import { suggestStartTime } from '@/utils/newRecords';
import type { QuickEntry } from '@/utils/quickEntry';
import { getDefaultRepeatEnd, getRepeatError, type Repeat } from '@/utils/recurrence';
import { addMinutes, DEFAULT_DURATION_MINUTES } from '@/utils/times';

export type ScheduleFormSource = {
  schedule: Schedule;
  position: SeriesPosition | null;
  isNew: boolean;
};

export type ScheduleFormState = {
  form: UseFormReturn<Schedule>;
  repeat: Repeat | null;
  repeatError: string | null;
  hasNewRepeat: boolean;
  setRepeat: (repeat: Repeat | null) => void;
  setFields: (changes: Partial<Schedule>) => void;
  setAllDay: (allDay: boolean) => void;
  setDate: (date: string) => void;
  setStart: (start: string) => void;
  setEnd: (end: string) => void;
  applyQuickEntry: (entry: QuickEntry) => void;
};

export function useScheduleForm({
  schedule,
  position,
  isNew,
}: ScheduleFormSource): ScheduleFormState {
  // The schema's input type allows absent fields, but the form always holds all of them.
  const resolver = zodResolver(scheduleSchema) as Resolver<Schedule>;
  const form = useForm({ defaultValues: schedule, resolver, mode: 'onChange' });
  const date = useWatch({ control: form.control, name: 'date' });
  const rule = position?.rule ?? null;
  const [repeat, setRepeat] = useState<Repeat | null>(rule);
  const [isEndChosen, setIsEndChosen] = useState(schedule.end !== null && !isNew);

  const hasNewRepeat = repeat?.frequency !== rule?.frequency || repeat?.endDate !== rule?.endDate;

  function setFields(changes: Partial<Schedule>): void {
    for (const [name, value] of Object.entries(changes))
      form.setValue(name as keyof Schedule, value, { shouldDirty: true });
    void form.trigger(['date', 'endDate', 'end']);
  }

  /** The end follows the start only while it is still the suggested one. */
  function setStart(start: string): void {
    setFields(
      isEndChosen ? { start } : { start, end: addMinutes(start, DEFAULT_DURATION_MINUTES) },
    );
  }

  function setEnd(end: string): void {
    setIsEndChosen(true);
    setFields({ end });
  }

  function setAllDay(allDay: boolean): void {
    setFields({ allDay });
    if (!allDay && form.getValues('start') === null) setStart(suggestStartTime(date));
  }

  function setDate(nextDate: string): void {
    setFields({ date: nextDate });
    if (repeat && hasNewRepeat && repeat.endDate === getDefaultRepeatEnd(repeat.frequency, date)) {
      setRepeat({ ...repeat, endDate: getDefaultRepeatEnd(repeat.frequency, nextDate) });
    }
  }

  function applyQuickEntry(entry: QuickEntry): void {
    const allDay = entry.start === null && (entry.endDate !== null || form.getValues('allDay'));
    setFields({ title: entry.title, endDate: entry.endDate, allDay });
    setDate(entry.date);
    if (entry.start !== null) setStart(entry.start);
    if (entry.end !== null) setEnd(entry.end);
    void form.trigger('title');
  }

  return {
    form,
    repeat,
    repeatError: repeat && hasNewRepeat ? getRepeatError(date, repeat, rule) : null,
    hasNewRepeat,
    setRepeat,
    setFields,
    setAllDay,
    setDate,
    setStart,
    setEnd,
    applyQuickEntry,
  };
}
