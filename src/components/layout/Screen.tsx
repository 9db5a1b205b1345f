import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SaveErrorBanner } from '@/components/feedback/SaveErrorBanner';

import { ScreenFooter, type ScreenFooterProps } from './ScreenFooter';

type ScreenProps = PropsWithChildren<ScreenFooterProps & { header: ReactNode; isModal?: boolean }>;

export function Screen({
  header,
  isModal = false,
  actions,
  keyboardActions,
  children,
}: ScreenProps): ReactNode {
  const { top } = useSafeAreaInsets();
  // On iOS a modal is a card that starts below the status bar.
  const paddingTop = isModal && Platform.OS === 'ios' ? 8 : Math.max(top, 12);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop }}>
      {header}
      <SaveErrorBanner />
      <View className="flex-1">{children}</View>
      <ScreenFooter actions={actions} keyboardActions={keyboardActions} />
    </View>
  );
}
