import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_ACTIONS_CLEARANCE_PT, TAB_BAR_HEIGHT_PT } from '@/lib/layout';

type ScreenInsets = {
  /** The part of the screen under the home indicator. The tab bar absorbs it on tab screens. */
  bottomInset: number;
  /** The distance from the bottom of the screen's safe area to the bottom of the window. */
  windowBottomOffset: number;
  /** The padding that lets content scroll clear of the floating actions. */
  scrollBottomPadding: number;
};

export function useScreenInsets(): ScreenInsets {
  const { bottom } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const isTabScreen = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTabScreen ? 0 : bottom;
  return {
    bottomInset,
    windowBottomOffset: bottom + (isTabScreen ? TAB_BAR_HEIGHT_PT : 0),
    scrollBottomPadding: bottomInset + FLOATING_ACTIONS_CLEARANCE_PT * Math.max(fontScale, 1),
  };
}
