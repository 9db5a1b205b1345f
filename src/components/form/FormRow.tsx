import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { Icon } from '@/components/text/Icon';
import { useIsLargeText } from '@/hooks/layout/useIsLargeText';
import type { ColorToken } from '@/lib/colors';
import type { IconName } from '@/lib/icons';

export type FormRowProps = {
  label: string;
  labelColor?: ColorToken;
  caption?: string;
  icon?: IconName;
  iconColor?: ColorToken;
};

/** One row of a grouped form. `children` are its controls. */
export function FormRow({
  label,
  labelColor,
  caption,
  icon,
  iconColor = 'accent',
  children,
}: PropsWithChildren<FormRowProps>): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View
      className={`min-h-[50px] flex-row items-center gap-x-2 px-3.5 ${isLargeText ? 'flex-wrap justify-end pb-2' : ''}`}
    >
      <View className="shrink grow flex-row items-center gap-3 py-2">
        {icon && <Icon name={icon} color={iconColor} />}
        <View className="shrink">
          <AppText variant="body" color={labelColor}>
            {label}
          </AppText>
          {caption !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {caption}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}
