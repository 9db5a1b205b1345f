import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';

import { ToastHost } from '@/components/feedback/ToastHost';
import { useScreenInsets } from '@/hooks/layout/useScreenInsets';

import { type FloatingAction, FloatingActions } from './FloatingActions';

export type ScreenFooterProps = {
  actions?: FloatingAction[];
  /** Replace `actions` while the keyboard is open. */
  keyboardActions?: FloatingAction[];
};

/** The toast and the primary actions, floating over the bottom of a screen. */
export function ScreenFooter({ actions, keyboardActions }: ScreenFooterProps): ReactNode {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { bottomInset, windowBottomOffset } = useScreenInsets();
  const visibleActions = isKeyboardVisible ? keyboardActions : actions;

  // The container fills the screen, because Android delivers no touches outside a parent's bounds.
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-0 justify-end"
      style={{ paddingBottom: bottomInset }}
    >
      <KeyboardStickyView offset={{ opened: windowBottomOffset }} pointerEvents="box-none">
        <ToastHost />
        {visibleActions && <FloatingActions actions={visibleActions} bottomInset={bottomInset} />}
      </KeyboardStickyView>
    </View>
  );
}
