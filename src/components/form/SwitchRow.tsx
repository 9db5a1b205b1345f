import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { useColors } from '@/providers/ThemeProvider';

import { FormRow, type FormRowProps } from './FormRow';

type SwitchRowProps = FormRowProps & {
  isOn: boolean;
  disabled?: boolean;
  onChange: (isOn: boolean) => void;
};

export function SwitchRow({ isOn, disabled, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <FormRow {...rowProps}>
      <View>
        <Switch
          accessible
          // Unlike View, Switch does not translate aria props.
          accessibilityLabel={rowProps.label}
          accessibilityState={{ disabled }}
          value={isOn}
          disabled={disabled}
          thumbColor={colors.switchThumb}
          trackColor={{ false: colors.switchTrack, true: colors.accent }}
          onValueChange={onChange}
        />
      </View>
    </FormRow>
  );
}
