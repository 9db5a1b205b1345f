import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { RoundButton } from '@/components/buttons/RoundButton';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';

type BackHeaderProps = PropsWithChildren<{ buttons?: ReactNode }>;

/** The header of a pushed screen. `children` fill the space between Back and `buttons`. */
export function BackHeader({ buttons, children }: BackHeaderProps): ReactNode {
  const { closeScreen } = useDiaryNavigation();
  return (
    <View className="flex-row items-center gap-1.5 px-4 pb-2 pt-1">
      <RoundButton icon="chevron-back" label="Back" onPress={closeScreen} />
      <View className="flex-1 pl-1.5">{children}</View>
      {buttons}
    </View>
  );
}
