import { type ReactNode, useRef } from 'react';
import { Pressable, type PressableProps } from 'react-native';

export type TouchableProps = Omit<PressableProps, 'onPress'> & { onPress: () => unknown };

/** The base of every control. It dims when pressed, and ignores presses while `onPress` runs. */
export function Touchable({
  onPress,
  className = '',
  ...pressableProps
}: TouchableProps): ReactNode {
  const isBusy = useRef(false);

  function handlePress(): void {
    if (isBusy.current) return;
    const result = onPress();
    isBusy.current = true;
    void Promise.resolve(result).finally(() => {
      isBusy.current = false;
    });
  }

  return (
    <Pressable
      role="button"
      className={`active:opacity-60 ${className}`}
      onPress={handlePress}
      {...pressableProps}
    />
  );
}
