import { type ReactNode, useState } from 'react';

import type { ChecklistSheetContent } from '@/atoms/sheet';
import { Button } from '@/components/buttons/Button';
import { SwitchRow } from '@/components/form/SwitchRow';
import { RowGroup } from '@/components/layout/RowGroup';

import { SheetPanel } from './SheetPanel';

type ChecklistSheetProps = ChecklistSheetContent<unknown> & {
  onClose: (values: unknown[] | null) => void;
};

/** Every option starts switched on. */
export function ChecklistSheet({
  title,
  message,
  options,
  confirmLabel,
  onClose,
}: ChecklistSheetProps): ReactNode {
  const [values, setValues] = useState(() => options.map((option) => option.value));

  function handleChange(value: unknown, isOn: boolean): void {
    setValues(isOn ? [...values, value] : values.filter((otherValue) => otherValue !== value));
  }

  return (
    <SheetPanel title={title} message={message} onDismiss={() => onClose(null)}>
      <RowGroup>
        {options.map(({ value, label, icon }) => (
          <SwitchRow
            key={label}
            label={label}
            icon={icon}
            isOn={values.includes(value)}
            onChange={(isOn) => handleChange(value, isOn)}
          />
        ))}
      </RowGroup>
      <Button label={confirmLabel} onPress={() => onClose(values)} />
    </SheetPanel>
  );
}
