import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import type { ColorToken } from '@/lib/colors';

type SectionProps = PropsWithChildren<{
  title: string;
  titleColor?: ColorToken;
  detail?: string;
  indicator?: ReactNode;
}>;

export function Section({
  title,
  titleColor = 'textSecondary',
  detail,
  indicator,
  children,
}: SectionProps): ReactNode {
  return (
    <View className="pt-4">
      <View className="flex-row flex-wrap items-center gap-x-3 px-1 pb-1.5">
        <AppText role="heading" variant="sectionLabel" color={titleColor} className="grow">
          {title}
        </AppText>
        {indicator}
        {detail !== undefined && (
          <AppText variant="detail" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
