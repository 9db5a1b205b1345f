import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { todayAtom } from '@/atoms/dates';
import { AppText } from '@/components/text/AppText';
import type { ColorToken } from '@/lib/colors';
import { useColors } from '@/providers/ThemeProvider';
import { getDayOfMonth } from '@/utils/dates';

export function TodayTabIcon({ color }: { color: ColorToken }): ReactNode {
  const colors = useColors();
  const today = useAtomValue(todayAtom);
  return (
    <View
      className="size-[22px] items-center justify-center rounded-md border-[1.5px] border-t-[5px]"
      style={{ borderColor: colors[color] }}
    >
      <AppText
        variant="weekday"
        color={color}
        allowFontScaling={false}
        style={{ letterSpacing: 0 }}
      >
        {getDayOfMonth(today)}
      </AppText>
    </View>
  );
}
