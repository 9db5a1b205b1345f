import { Platform, TextInput } from 'react-native';

import type { InlinePickerProps } from '@/services/dateTimePicker';

function Picker({ value, onChange }: InlinePickerProps) {
  return <TextInput aria-label="Picker value" value={value} onChangeText={onChange} />;
}

export function createFakeDateTimePicker() {
  return Platform.OS === 'ios'
    ? { presentation: 'inline' as const, Picker }
    : {
        presentation: 'dialog' as const,
        openDialog: jest.fn().mockResolvedValue(null),
        dismissDialog: jest.fn().mockResolvedValue(undefined),
      };
}
