import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Icon } from '@/components/text/Icon';
import { MOTION_DURATION_MS } from '@/lib/layout';

import { Touchable } from './Touchable';

const TICK_ANIMATION = ZoomIn.duration(MOTION_DURATION_MS);

type CheckboxProps = {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => unknown;
};

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactNode {
  // Only a tick by the user is animated, so a list mounts no animated views.
  const [wasPressed, setWasPressed] = useState(false);

  const checkMark = (
    <View className="size-[22px] items-center justify-center rounded-full bg-accent">
      <Icon name="checkmark" size={15} color="onAccent" />
    </View>
  );

  function handlePress(): unknown {
    setWasPressed(true);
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
      {!isChecked && <View className="size-5 rounded-full border-[1.5px] border-textTertiary" />}
      {isChecked &&
        (wasPressed ? (
          <Animated.View entering={TICK_ANIMATION}>{checkMark}</Animated.View>
        ) : (
          checkMark
        ))}
    </Touchable>
  );
}
