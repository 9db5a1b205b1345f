import type { ReactNode } from 'react';

import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { Icon } from '@/components/text/Icon';
import { useIsLargeText } from '@/hooks/layout/useIsLargeText';
import { joinNameParts } from '@/utils/text';

import { FormRow, type FormRowProps } from './FormRow';

type LinkRowProps = FormRowProps & { value?: string; onPress: () => unknown };

/** A form row that opens a sheet or a screen. */
export function LinkRow({ value, onPress, ...rowProps }: LinkRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={joinNameParts(rowProps.label, value, rowProps.caption)}
      onPress={onPress}
    >
      <FormRow {...rowProps}>
        {value !== undefined && (
          <AppText variant="body" color="textSecondary" className="max-w-[70%] py-2 text-right">
            {value}
          </AppText>
        )}
        {!isLargeText && <Icon name="chevron-forward" size={17} color="textSecondary" />}
      </FormRow>
    </Touchable>
  );
}
