import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/lib/layout';

// Reanimated skips the animation when the system's Reduce Motion setting is on.
const FADE_IN = FadeIn.duration(MOTION_DURATION_MS);

export function FadeInView(viewProps: ViewProps): ReactNode {
  return <Animated.View entering={FADE_IN} {...viewProps} />;
}
