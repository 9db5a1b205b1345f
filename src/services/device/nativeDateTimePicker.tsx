import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { MAX_DATE, MIN_DATE } from '@/lib/limits';
import type {
  DateTimePickerService,
  InlinePickerProps,
  PickerMode,
  PickerRequest,
} from '@/services/dateTimePicker';

type NativePickerOptions = {
  mode: PickerMode;
  value: Date;
  timeZoneName: string;
  minimumDate?: Date;
  maximumDate?: Date;
};

/** Values travel in UTC, because the native time zone can differ from the one cached by Hermes. */
function buildOptions({ mode, value }: PickerRequest): NativePickerOptions {
  if (mode === 'time')
    return { mode, timeZoneName: 'UTC', value: new Date(`2000-01-01T${value}:00Z`) };
  return {
    mode,
    timeZoneName: 'UTC',
    value: new Date(`${value}T12:00:00Z`),
    minimumDate: new Date(`${MIN_DATE}T12:00:00Z`),
    maximumDate: new Date(`${MAX_DATE}T12:00:00Z`),
  };
}

function formatValue(mode: PickerMode, date: Date): string {
  return mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);
}

function IosPicker({ mode, value, accentColor, onChange }: InlinePickerProps): ReactNode {
  return (
    <DateTimePicker
      {...buildOptions({ mode, value })}
      display={mode === 'date' ? 'inline' : 'spinner'}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(formatValue(mode, date))}
    />
  );
}

function createAndroidPicker(): DateTimePickerService {
  let openDialog: { mode: PickerMode; close: (value: null) => void } | null = null;

  return {
    presentation: 'dialog',
    openDialog: (request, weekStart) =>
      new Promise((resolve) => {
        function close(value: string | null): void {
          openDialog = null;
          resolve(value);
        }
        openDialog = { mode: request.mode, close };
        DateTimePickerAndroid.open({
          ...buildOptions(request),
          firstDayOfWeek: weekStart === 'mon' ? 1 : 0,
          onValueChange: (_event, date) => close(formatValue(request.mode, date)),
          onDismiss: () => close(null),
          onError: () => close(null),
        });
      }),
    dismissDialog: async () => {
      if (openDialog === null) return;
      const { mode, close } = openDialog;
      close(null);
      await DateTimePickerAndroid.dismiss(mode);
    },
  };
}

export function createNativeDateTimePicker(): DateTimePickerService {
  return Platform.OS === 'android'
    ? createAndroidPicker()
    : { presentation: 'inline', Picker: IosPicker };
}
