import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/lib/colors';
import { getDayOfMonth, isWeekend } from '@/utils/dates';

import { GridText } from './GridText';

type DayNumberProps = {
  date: string;
  isHighlighted: boolean;
  color?: ColorToken;
  size?: 'large' | 'small';
};

export function DayNumber({
  date,
  isHighlighted,
  color = isWeekend(date) ? 'textTertiary' : 'textPrimary',
  size = 'large',
}: DayNumberProps): ReactNode {
  const isLarge = size === 'large';
  return (
    <View
      collapsable={false}
      className={`items-center justify-center rounded-full ${isLarge ? 'size-[30px]' : 'size-6'} ${isHighlighted ? 'bg-accent' : ''}`}
    >
      <GridText
        variant="label"
        color={isHighlighted ? 'onAccent' : color}
        // iOS centers text only in a line that is at least as tall as the font.
        style={{ fontSize: isLarge ? 15 : 13, lineHeight: isLarge ? 21 : 18 }}
      >
        {getDayOfMonth(date)}
      </GridText>
    </View>
  );
}
