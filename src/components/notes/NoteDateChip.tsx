import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { todayAtom } from '@/atoms/dates';
import type { Draft } from '@/autosave/Draft';
import { ChipButton } from '@/components/buttons/ChipButton';
import { useDraftValue } from '@/hooks/autosave/useDraft';
import { useDateTimePicker } from '@/hooks/sheets/useDateTimePicker';
import { useMenu } from '@/hooks/sheets/useSheet';
import { formatShortWeekdayDate } from '@/utils/dateFormat';

export function NoteDateChip({ draft }: { draft: Draft<string | null> }): ReactNode {
  const showPicker = useDateTimePicker();
  const showMenu = useMenu();
  const today = useAtomValue(todayAtom);
  const date = useDraftValue(draft);

  function handlePick(): Promise<void> {
    return showPicker({ title: 'Note date', mode: 'date', value: date ?? today }, (value) =>
      draft.saveValue(value),
    );
  }

  function handleEdit(): Promise<void> {
    return showMenu('Note date', [
      { label: 'Change date', icon: 'calendar-outline', onSelect: handlePick },
      { label: 'Remove date', icon: 'close-circle-outline', onSelect: () => draft.saveValue(null) },
    ]);
  }

  if (date === null)
    return <ChipButton icon="calendar-outline" label="Add date" onPress={handlePick} />;

  const label = formatShortWeekdayDate(date, today);
  return (
    <ChipButton
      icon="calendar-outline"
      tone="schedule"
      label={label}
      accessibleName={`Note date, ${label}`}
      onPress={handleEdit}
    />
  );
}
