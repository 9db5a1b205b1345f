import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { Platform } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { useScreenInsets } from '@/hooks/layout/useScreenInsets';
import { SCREEN_MARGIN_PT } from '@/lib/layout';

type PageScrollViewProps = PropsWithChildren<{
  ref?: Ref<KeyboardAwareScrollViewRef>;
  /** The distance to keep between the caret and the keyboard. */
  caretClearancePt?: number;
}>;

export function PageScrollView({
  ref,
  caretClearancePt = 56,
  children,
}: PageScrollViewProps): ReactNode {
  const { scrollBottomPadding } = useScreenInsets();

  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={caretClearancePt}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
      contentContainerStyle={{
        paddingHorizontal: SCREEN_MARGIN_PT,
        paddingBottom: scrollBottomPadding,
      }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
