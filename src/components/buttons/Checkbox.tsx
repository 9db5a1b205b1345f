import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/text/Icon';
import { MOTION_DURATION_MS } from '@/lib/layout';

import { Touchable } from './Touchable';

type CheckboxProps = {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => unknown;
};

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactNode {
  const fillStyle = useAnimatedStyle(() => ({
    position: 'absolute',
    opacity: withTiming(isChecked ? 1 : 0, { duration: MOTION_DURATION_MS }),
    transform: [{ scale: withTiming(isChecked ? 1 : 0.6, { duration: MOTION_DURATION_MS }) }],
  }));

  function handlePress(): unknown {
    void impactAsync(ImpactFeedbackStyle.Light);
    return onChange(!isChecked);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      className="h-[46px] w-[50px] items-center justify-center"
      onPress={handlePress}
    >
      <View className="size-5 rounded-full border-[1.5px] border-textTertiary" />
      <Animated.View style={fillStyle}>
        <View className="size-[22px] items-center justify-center rounded-full bg-accent">
          <Icon name="checkmark" size={15} color="onAccent" />
        </View>
      </Animated.View>
    </Touchable>
  );
}
