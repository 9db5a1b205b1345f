import type { ReactNode } from 'react';

import { useActionSheet } from '@/hooks/sheets/useSheet';

import type { FormRowProps } from './FormRow';
import { LinkRow } from './LinkRow';

type ChoiceRowProps<Value> = FormRowProps & {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => unknown;
};

/** A form row that shows one of `options`, and offers the others in a sheet. */
export function ChoiceRow<Value extends string | number>({
  options,
  value,
  onChange,
  ...rowProps
}: ChoiceRowProps<Value>): ReactNode {
  const showActionSheet = useActionSheet();

  async function handlePress(): Promise<void> {
    const choice = await showActionSheet({
      title: rowProps.label,
      options: options.map((option) => ({ ...option, isSelected: option.value === value })),
    });
    if (choice !== null && choice !== value) await onChange(choice);
  }

  return (
    <LinkRow
      {...rowProps}
      value={options.find((option) => option.value === value)?.label}
      onPress={handlePress}
    />
  );
}
