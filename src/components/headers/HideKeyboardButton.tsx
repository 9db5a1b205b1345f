import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { RoundButton } from '@/components/buttons/RoundButton';

/** For a screen filled by one input: the iOS keyboard has no key that hides it. */
export function HideKeyboardButton(): ReactNode {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  return (
    isKeyboardVisible && (
      <RoundButton
        icon="checkmark"
        color="accent"
        label="Hide keyboard"
        onPress={() => Keyboard.dismiss()}
      />
    )
  );
}
