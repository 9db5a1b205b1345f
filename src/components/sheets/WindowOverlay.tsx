import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * Covers the whole window. On iOS that includes native modals, and the overlay that was mounted
 * last is on top, so mount it only while it has something to show.
 */
export function WindowOverlay({ children }: PropsWithChildren): ReactNode {
  const content = (
    <View aria-modal className="absolute inset-0">
      {children}
    </View>
  );
  return Platform.OS === 'ios' ? <FullWindowOverlay>{content}</FullWindowOverlay> : content;
}
