import type { ReactNode } from 'react';

import { ChipRow } from './ChipRow';
import { ChoiceChip } from './ChoiceChip';

type FilterChipsProps<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactNode {
  return (
    <ChipRow>
      {options.map((option) => (
        <ChoiceChip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
