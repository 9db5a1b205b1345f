import type { PropsWithChildren, ReactNode } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Fills the rest of a pushed screen, above the keyboard or the home indicator. KeyboardAvoidingView
 * would have to measure itself, which fails during the push transition.
 */
export function KeyboardInsetView({ children }: PropsWithChildren): ReactNode {
  const { bottom } = useSafeAreaInsets();
  // The height is negative while the keyboard is open.
  const { height } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({
    flex: 1,
    paddingBottom: Math.max(-height.get(), bottom),
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
