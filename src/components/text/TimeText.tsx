import type { ReactNode } from 'react';

import { getTimeParts } from '@/utils/times';

import { AppText, type AppTextProps } from './AppText';

type TimeTextProps = AppTextProps & { time: string };

export function TimeText({ time, ...textProps }: TimeTextProps): ReactNode {
  const { digits, dayPeriod } = getTimeParts(time);
  return (
    <AppText numberOfLines={1} {...textProps}>
      {digits}
      {dayPeriod !== null && (
        <AppText
          variant="calendarCellSmall"
          color="textSecondary"
          style={{ lineHeight: 18 }}
        >{` ${dayPeriod}`}</AppText>
      )}
    </AppText>
  );
}
