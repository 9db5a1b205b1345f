import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { Icon } from '@/components/text/Icon';
import { useIsLargeText } from '@/hooks/layout/useIsLargeText';
import type { IconName } from '@/lib/icons';

type RowSummaryProps = PropsWithChildren<{
  title: string;
  titleVariant?: 'rowTitle' | 'body';
  caption: string;
  captionIcon?: IconName;
  isDone?: boolean;
}>;

/** The title and caption of a list row. `children` are chips, which move below large text. */
export function RowSummary({
  title,
  titleVariant = 'rowTitle',
  caption,
  captionIcon,
  isDone = false,
  children,
}: RowSummaryProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View className={`flex-1 ${isLargeText ? 'gap-1' : 'flex-row items-center gap-2'}`}>
      <View className="shrink grow">
        <AppText
          variant={titleVariant}
          color={isDone ? 'textTertiary' : 'textPrimary'}
          numberOfLines={isLargeText ? 4 : 2}
          className={isDone ? 'line-through' : ''}
        >
          {title}
        </AppText>
        {caption !== '' && (
          <View className="flex-row items-center gap-1">
            {captionIcon && <Icon name={captionIcon} size={14} color="textSecondary" />}
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={isLargeText ? 2 : 1}
              className="shrink"
            >
              {caption}
            </AppText>
          </View>
        )}
      </View>
      <View className="flex-row items-center gap-2">{children}</View>
    </View>
  );
}
