import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/text/Icon';
import type { SpanBar } from '@/utils/weekLayout';

import { GridText } from './GridText';

/** Positions a bar over a parent that spans the seven day columns. */
export function getSpanBarFrame(
  { lane, firstIndex, lastIndex }: SpanBar,
  laneHeightPt: number,
): ViewStyle {
  return {
    position: 'absolute',
    top: lane * laneHeightPt,
    height: laneHeightPt,
    left: `${(firstIndex * 100) / 7}%`,
    width: `${((lastIndex - firstIndex + 1) * 100) / 7}%`,
  };
}

export function SpanBarLabel({ bar: { entry } }: { bar: SpanBar }): ReactNode {
  return (
    <View className="mx-px mb-0.5 flex-1 flex-row items-center gap-0.5 rounded bg-accent px-1">
      {entry.important && <Icon name="star" size={9} color="onAccent" />}
      <GridText variant="calendarCellSmall" color="onAccent" className="flex-1">
        {entry.title}
      </GridText>
    </View>
  );
}
