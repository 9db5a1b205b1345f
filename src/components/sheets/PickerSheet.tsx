import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { PickerSheetContent } from '@/atoms/sheet';
import { Button } from '@/components/buttons/Button';
import { useServices } from '@/providers/ServicesProvider';
import { useColors } from '@/providers/ThemeProvider';

import { SheetPanel } from './SheetPanel';

type PickerSheetProps = PickerSheetContent & { onClose: (value: string | null) => void };

export function PickerSheet({
  title,
  mode,
  value: initialValue,
  onClose,
}: PickerSheetProps): ReactNode {
  const { dateTimePicker } = useServices();
  const colors = useColors();
  const [value, setValue] = useState(initialValue);

  return (
    <SheetPanel title={title} onDismiss={() => onClose(null)}>
      {/* The iOS picker is 320 pt wide, so it also takes the sheet's margins. */}
      <View className="-mx-4 items-center">
        {dateTimePicker.presentation === 'inline' && (
          <dateTimePicker.Picker
            mode={mode}
            value={value}
            accentColor={colors.accent}
            onChange={setValue}
          />
        )}
      </View>
      <Button label="Done" onPress={() => onClose(value)} />
    </SheetPanel>
  );
}
