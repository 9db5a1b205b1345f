import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { Icon } from '@/components/text/Icon';
import type { ColorToken } from '@/lib/colors';
import type { IconName } from '@/lib/icons';

import { Touchable } from './Touchable';

type RowButtonProps = {
  label: string;
  accessibleName?: string;
  icon: IconName;
  color: ColorToken;
  onPress: () => unknown;
};

/** A command that fills one row of a card, such as "Add to plan". */
export function RowButton({
  label,
  accessibleName = label,
  icon,
  color,
  onPress,
}: RowButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibleName}
      className="min-h-12 flex-row items-center py-2 pr-3.5"
      onPress={onPress}
    >
      <View className="w-[50px] items-center">
        <Icon name={icon} size={22} color={color} />
      </View>
      <AppText variant="body" color={color} className="flex-1">
        {label}
      </AppText>
    </Touchable>
  );
}
