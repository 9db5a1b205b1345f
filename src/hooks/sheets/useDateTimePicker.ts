import { useAtomValue } from 'jotai';
import { Keyboard } from 'react-native';

import { weekStartAtom } from '@/atoms/dates';
import type { PickerSheetContent } from '@/atoms/sheet';
import { useServices } from '@/providers/ServicesProvider';

import { useSheet } from './useSheet';

type ShowPicker = (
  request: PickerSheetContent,
  onPick: (value: string) => unknown,
) => Promise<void>;

/** Returns a function that shows the platform's picker. Dismissing it does not call `onPick`. */
export function useDateTimePicker(): ShowPicker {
  const { dateTimePicker } = useServices();
  const showSheet = useSheet();
  const weekStart = useAtomValue(weekStartAtom);

  return async (request, onPick) => {
    Keyboard.dismiss();
    const value =
      dateTimePicker.presentation === 'dialog'
        ? await dateTimePicker.openDialog(request, weekStart)
        : await showSheet<string>({ type: 'picker', ...request });
    if (value !== null) await onPick(value);
  };
}
