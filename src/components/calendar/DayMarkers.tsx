import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/text/Icon';
import type { DayMarks } from '@/utils/calendarEntries';

export function DayMarkers({ marks }: { marks: DayMarks }): ReactNode {
  return (
    <View className="h-2 flex-row items-center gap-0.5">
      {marks.important && <Icon name="star" size={8} color="importantMarker" />}
      {marks.scheduleCount > 0 && <View className="size-1 rounded-full bg-accent" />}
      {marks.meetingCount > 0 && <View className="size-1 rounded-full bg-meetingMarker" />}
    </View>
  );
}
