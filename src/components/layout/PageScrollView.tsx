import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
  useRef,
} from 'react';
import { Platform, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { useScreenInsets } from '@/hooks/layout/useScreenInsets';
import { SCREEN_MARGIN_PT } from '@/lib/layout';

export const PageScrollContext = createContext<RefObject<KeyboardAwareScrollViewRef | null> | null>(
  null,
);

type PageScrollViewProps = PropsWithChildren<{
  /** The distance to keep between the caret and the keyboard. */
  caretClearancePt?: number;
}>;

export function PageScrollView({
  caretClearancePt = 56,
  children,
}: PageScrollViewProps): ReactNode {
  const { scrollBottomPadding } = useScreenInsets();

  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={caretClearancePt}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
      contentContainerStyle={{
        paddingHorizontal: SCREEN_MARGIN_PT,
        paddingBottom: scrollBottomPadding,
      }}
    >
      <PageScrollContext value={scrollRef}>{children}</PageScrollContext>
    </KeyboardAwareScrollView>
  );
}

/** Scrolls the groups of a form, with even gaps between them. */
export function FormScrollView({ children }: PropsWithChildren): ReactNode {
  return (
    <PageScrollView>
      <View className="gap-3.5">{children}</View>
    </PageScrollView>
  );
}
