import type { ReactNode } from 'react';

import type { ActionSheetContent } from '@/atoms/sheet';
import { Touchable } from '@/components/buttons/Touchable';
import { FormRow } from '@/components/form/FormRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { Icon } from '@/components/text/Icon';

import { SheetPanel } from './SheetPanel';

type ActionSheetProps = ActionSheetContent<unknown> & { onClose: (value: unknown) => void };

export function ActionSheet({
  title,
  message,
  cancelLabel,
  options,
  onClose,
}: ActionSheetProps): ReactNode {
  return (
    <SheetPanel
      title={title}
      message={message}
      cancelLabel={cancelLabel}
      onDismiss={() => onClose(null)}
    >
      {options.length > 0 && (
        <RowGroup>
          {options.map(({ value, label, icon, isDestructive, isSelected }) => (
            <Touchable
              key={label}
              role={isSelected === undefined ? 'button' : 'radio'}
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => onClose(value)}
            >
              <FormRow
                label={label}
                icon={icon}
                iconColor={isDestructive ? 'danger' : 'accent'}
                labelColor={isDestructive ? 'danger' : 'textPrimary'}
              >
                {isSelected && <Icon name="checkmark" color="accent" />}
              </FormRow>
            </Touchable>
          ))}
        </RowGroup>
      )}
    </SheetPanel>
  );
}
