import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

export function ChipRow({ children }: PropsWithChildren): ReactNode {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerClassName="items-center gap-1.5 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
