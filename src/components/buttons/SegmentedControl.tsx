import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/text/AppText';
import type { ColorToken } from '@/lib/colors';
import { MOTION_DURATION_MS } from '@/lib/layout';
import { MAX_HEADER_FONT_SCALE } from '@/lib/typography';
import { useColors } from '@/providers/ThemeProvider';

import { Touchable } from './Touchable';

export type Segment<Value> = { value: Value; label: string };

type SegmentedControlProps<Value> = {
  segments: readonly Segment<Value>[];
  value: Value;
  selectedColor?: ColorToken;
  onChange: (value: Value) => unknown;
};

export function SegmentedControl<Value extends string>({
  segments,
  value,
  selectedColor = 'textPrimary',
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  const widthPercent = 100 / segments.length;
  const leftPercent = widthPercent * segments.findIndex((segment) => segment.value === value);
  const thumbStyle = useAnimatedStyle(() => ({
    position: 'absolute',
    height: '100%',
    width: `${widthPercent}%`,
    left: withTiming(`${leftPercent}%`, { duration: MOTION_DURATION_MS }),
  }));

  return (
    <View role="tablist" className="flex-row">
      <View className="absolute inset-x-0 inset-y-1 rounded-[18px] bg-surfaceMuted">
        <Animated.View style={thumbStyle}>
          <View
            className="m-[3px] flex-1 rounded-[15px] bg-surfaceSelected"
            style={{ boxShadow: `0 1px 3px ${colors.shadow}` }}
          />
        </Animated.View>
      </View>
      {segments.map((segment) => (
        <Touchable
          key={segment.value}
          role="tab"
          aria-selected={segment.value === value}
          className="min-h-11 flex-1 items-center justify-center px-1 py-2"
          onPress={() => onChange(segment.value)}
        >
          <AppText
            variant="control"
            color={segment.value === value ? selectedColor : 'textSecondary'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {segment.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
