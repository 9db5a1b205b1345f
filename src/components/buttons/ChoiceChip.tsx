import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { Icon } from '@/components/text/Icon';
import type { IconName } from '@/lib/icons';

import { Touchable } from './Touchable';

type ChoiceChipProps = {
  label: string;
  accessibleName?: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => unknown;
};

export function ChoiceChip({
  label,
  accessibleName = label,
  icon,
  isSelected,
  onPress,
}: ChoiceChipProps): ReactNode {
  const color = isSelected ? 'background' : 'textSecondary';
  return (
    <Touchable
      role="radio"
      aria-label={accessibleName}
      aria-checked={isSelected}
      className="min-h-11 justify-center"
      onPress={onPress}
    >
      <View
        className={`min-h-8 min-w-11 flex-row items-center justify-center gap-1 rounded-full px-3.5 ${isSelected ? 'bg-textPrimary' : 'bg-surfaceMuted'}`}
      >
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText variant="control" color={color} numberOfLines={1} className="max-w-56">
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
