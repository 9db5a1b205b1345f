import type { ReactNode } from 'react';

import { Icon } from '@/components/text/Icon';
import type { ColorToken } from '@/lib/colors';
import type { IconName } from '@/lib/icons';

import { Touchable, type TouchableProps } from './Touchable';

type RoundButtonProps = TouchableProps & { icon: IconName; label: string; color?: ColorToken };

export function RoundButton({
  icon,
  label,
  color,
  ...touchableProps
}: RoundButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      className="size-11 items-center justify-center rounded-full border border-separator bg-surface"
      {...touchableProps}
    >
      <Icon name={icon} size={21} color={color} />
    </Touchable>
  );
}
