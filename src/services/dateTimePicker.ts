import type { ComponentType } from 'react';

import type { WeekStart } from '@/lib/schemas/settings';

export type PickerMode = 'date' | 'time';

/** `value` is `YYYY-MM-DD` or `HH:mm`, according to `mode`. */
export type PickerRequest = { mode: PickerMode; value: string };

export type InlinePickerProps = PickerRequest & {
  accentColor: string;
  onChange: (value: string) => void;
};

/** iOS has a picker view, which the app puts in its own sheet. Android has a system dialog. */
export type DateTimePickerService =
  | { presentation: 'inline'; Picker: ComponentType<InlinePickerProps> }
  | {
      presentation: 'dialog';
      /** Resolves with null when the dialog is dismissed. */
      openDialog(request: PickerRequest, weekStart: WeekStart): Promise<string | null>;
      dismissDialog(): Promise<void>;
    };
