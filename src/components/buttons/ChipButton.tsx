import type { ReactNode } from 'react';

import { Chip, type ChipProps } from '@/components/text/Chip';

import { Touchable } from './Touchable';

type ChipButtonProps = ChipProps & { accessibleName?: string; onPress: () => unknown };

export function ChipButton({ accessibleName, onPress, ...chipProps }: ChipButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibleName ?? chipProps.label}
      className="min-h-11 justify-center"
      onPress={onPress}
    >
      <Chip {...chipProps} />
    </Touchable>
  );
}
