import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RoundButton } from '@/components/buttons/RoundButton';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';
import { COMPACT_WIDTH_PT } from '@/lib/layout';
import { MAX_HEADER_FONT_SCALE } from '@/lib/typography';

type TabHeaderProps = PropsWithChildren<{
  title: string;
  subtitle?: string;
  titleAction?: { label: string; onPress: () => unknown };
}>;

/** `children` are the buttons between the title and Settings. */
export function TabHeader({
  title,
  subtitle = ' ',
  titleAction,
  children,
}: TabHeaderProps): ReactNode {
  const { openScreen } = useDiaryNavigation();
  const isCompact = useWindowDimensions().width < COMPACT_WIDTH_PT;

  const heading = (
    <AppText
      role="heading"
      variant={isCompact ? 'heading' : 'title'}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
    >
      {title}
    </AppText>
  );

  return (
    <View className="px-4 pb-2 pt-1">
      <View className="flex-row items-center">
        <View className="flex-1">
          {titleAction ? (
            <Touchable
              aria-label={`${title}, ${titleAction.label}`}
              className="h-11 justify-center"
              onPress={titleAction.onPress}
            >
              {heading}
            </Touchable>
          ) : (
            <View className="h-11 justify-center">{heading}</View>
          )}
        </View>
        <View className={`flex-row ${isCompact ? '-mr-2 gap-0.5' : 'gap-1.5'}`}>
          {children}
          <RoundButton
            icon="settings-outline"
            label="Settings"
            onPress={() => openScreen('Settings')}
          />
        </View>
      </View>
      <AppText
        variant="subtitle"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        className="-mt-0.5 self-start"
      >
        {subtitle}
      </AppText>
    </View>
  );
}
