import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { todayAtom } from '@/atoms/dates';
import { ChipButton } from '@/components/buttons/ChipButton';
import { MAX_LENGTH } from '@/lib/limits';
import { describeQuickEntry, parseQuickEntry, type QuickEntry } from '@/utils/quickEntry';

type QuickEntryChipProps = {
  title: string;
  currentDate: string;
  canSpanDays: boolean;
  className?: string;
  onApply: (entry: QuickEntry) => void;
};

/** Offers the date and time found in a typed title. Nothing changes until it is pressed. */
export function QuickEntryChip({
  title,
  currentDate,
  canSpanDays,
  className = '',
  onApply,
}: QuickEntryChipProps): ReactNode {
  const today = useAtomValue(todayAtom);
  if (title === '' || title.length > 2 * MAX_LENGTH.title) return null;

  const parsedEntry = parseQuickEntry(title, today, currentDate);
  if (parsedEntry === null) return null;

  const entry =
    canSpanDays || parsedEntry.endDate === null
      ? parsedEntry
      : { ...parsedEntry, endDate: null, end: null };
  return (
    <View className={`flex-row ${className}`}>
      <ChipButton
        icon="sparkles"
        tone="schedule"
        label={`Set to ${describeQuickEntry(entry, today)}`}
        onPress={() => onApply(entry)}
      />
    </View>
  );
}
