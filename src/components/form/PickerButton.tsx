import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { todayAtom } from '@/atoms/dates';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useDateTimePicker } from '@/hooks/sheets/useDateTimePicker';
import type { PickerMode } from '@/services/dateTimePicker';
import { formatShortWeekdayDate } from '@/utils/dateFormat';
import { DEFAULT_START_TIME, formatTime } from '@/utils/times';

type PickerButtonProps = {
  label: string;
  mode: PickerMode;
  value: string | null;
  /** Where the picker starts while a time is not set. */
  suggestedTime?: string;
  isInvalid?: boolean;
  onChange: (value: string) => unknown;
};

export function PickerButton({
  label,
  mode,
  value,
  suggestedTime = DEFAULT_START_TIME,
  isInvalid = false,
  onChange,
}: PickerButtonProps): ReactNode {
  const showPicker = useDateTimePicker();
  const today = useAtomValue(todayAtom);

  let text = 'Not set';
  if (value !== null)
    text = mode === 'date' ? formatShortWeekdayDate(value, today) : formatTime(value);

  return (
    <Touchable
      aria-label={`${label}, ${text}`}
      className="min-h-11 justify-center py-1"
      onPress={() => showPicker({ title: label, mode, value: value ?? suggestedTime }, onChange)}
    >
      <View
        className={`min-h-8 justify-center rounded-[10px] px-2.5 ${isInvalid ? 'bg-dangerTint' : 'bg-surfaceMuted'}`}
      >
        <AppText variant="control" color={isInvalid ? 'danger' : 'textPrimary'}>
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}
