import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RoundButton } from '@/components/buttons/RoundButton';
import { AppText } from '@/components/text/AppText';
import { MAX_HEADER_FONT_SCALE } from '@/lib/typography';

type ModalHeaderProps = { title: string; button?: ReactNode; onClose: () => unknown };

export function ModalHeader({ title, button, onClose }: ModalHeaderProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2 px-4 pb-3 pt-2">
      <View className="flex-1 items-start">
        <RoundButton icon="close" label="Close" onPress={onClose} />
      </View>
      <AppText role="heading" variant="cardTitle" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {title}
      </AppText>
      <View className="min-w-[84px] flex-1 flex-row justify-end">{button}</View>
    </View>
  );
}
