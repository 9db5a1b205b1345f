import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/lib/colors';

import { AppText } from './AppText';
import { Icon } from './Icon';

type LegendItemProps = { icon: 'ellipse' | 'star'; color: ColorToken; label: string };

export function LegendItem({ icon, color, label }: LegendItemProps): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={icon === 'star' ? 11 : 7} color={color} />
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}
