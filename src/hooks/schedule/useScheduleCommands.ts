import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { type Commit, useDiaryWrite } from '@/hooks/data/useDiaryWrite';
import { type SeriesScope, useSeriesPrompts } from '@/hooks/series/useSeriesPrompts';
import { useConfirmation } from '@/hooks/sheets/useSheet';
import type { Schedule } from '@/lib/schemas/schedule';
import { updateRecord } from '@/storage/records';
import { SCHEDULES } from '@/storage/schedules';
import { endSeriesBefore } from '@/storage/series/applyRepeat';
import {
  deleteSchedule,
  insertSchedule,
  SCHEDULE_SERIES,
  updateScheduleAndFollowing,
} from '@/storage/series/scheduleSeries';
import { isExtension } from '@/utils/recurrence';

import type { ScheduleFormSource, ScheduleFormState } from './useScheduleForm';

type ScheduleCommands = {
  saveSchedule: () => Promise<void>;
  confirmAndDelete: () => Promise<void>;
};

/** Drops the values that the form keeps only so that a toggle can be undone. */
function normalizeSchedule(values: Schedule): Schedule {
  return {
    ...values,
    ...(values.allDay && { start: null, end: null }),
    endDate: values.endDate === values.date ? null : values.endDate,
  };
}

/** Save, Delete, and the question before leaving with unsaved changes. */
export function useScheduleCommands(
  { schedule, position, isNew }: ScheduleFormSource,
  formState: ScheduleFormState,
): ScheduleCommands {
  const navigation = useNavigation();
  const runWrite = useDiaryWrite();
  const askConfirmation = useConfirmation();
  const { askEditScope, askDeleteScope, reportProtected } = useSeriesPrompts('schedule');
  const isFinished = useRef(false);
  // Retry must save what the form shows then, not what it showed at the failed attempt.
  const latestFormState = useRef(formState);
  useEffect(() => {
    latestFormState.current = formState;
  });

  usePreventRemove(formState.form.formState.isDirty || formState.hasNewRepeat, async ({ data }) => {
    const canLeave =
      isFinished.current ||
      (await askConfirmation({
        title: 'Discard your changes?',
        message: "This schedule has changes that aren't saved.",
        confirmLabel: 'Discard changes',
        cancelLabel: 'Keep editing',
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  function closeEditor(): void {
    isFinished.current = true;
    navigation.goBack();
  }

  async function getEditScope({
    form,
    repeat,
    hasNewRepeat,
  }: ScheduleFormState): Promise<SeriesScope | null> {
    if (position === null) return 'following';
    return isExtension(repeat, position.rule) && !form.formState.isDirty
      ? 'following'
      : askEditScope(hasNewRepeat);
  }

  async function writeForm(commit: Commit): Promise<void> {
    const { form, repeat, repeatError } = latestFormState.current;
    if (!(await form.trigger()) || repeatError !== null || isFinished.current) return;
    const edited = normalizeSchedule(form.getValues());
    const scope = await getEditScope(latestFormState.current);

    if (scope === null) return;
    if (isNew) await commit((executor) => insertSchedule(executor, edited, repeat));
    else if (scope === 'one')
      await commit((executor) => updateRecord(executor, SCHEDULES, edited.id, edited));
    else
      reportProtected(
        await commit((executor) =>
          updateScheduleAndFollowing(executor, { original: schedule, edited }, repeat),
        ),
      );
    closeEditor();
  }

  async function confirmAndDelete(): Promise<void> {
    const scope = await askDeleteScope(position !== null, "This can't be undone.");
    if (scope === null) return;
    await runWrite(async (commit) => {
      const protectedCount = await commit(async (executor) => {
        const keptCount =
          scope === 'following' ? await endSeriesBefore(executor, SCHEDULE_SERIES, schedule) : 0;
        await deleteSchedule(executor, schedule);
        return keptCount;
      });
      closeEditor();
      reportProtected(protectedCount);
    });
  }

  return { saveSchedule: () => runWrite(writeForm), confirmAndDelete };
}
