import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { Icon } from '@/components/text/Icon';
import { useAnnouncement } from '@/hooks/layout/useAnnouncement';
import { useIsLargeText } from '@/hooks/layout/useIsLargeText';

const APPEARANCES = {
  error: { className: 'bg-dangerTint', color: 'danger', icon: 'alert-circle' },
  warning: { className: 'bg-meetingTint', color: 'meetingText', icon: 'warning-outline' },
} as const;

type BannerProps = {
  severity: keyof typeof APPEARANCES;
  message: string;
  action?: { label: string; onPress: () => unknown };
};

export function Banner({ severity, message, action }: BannerProps): ReactNode {
  const isLargeText = useIsLargeText();
  const { className, color, icon } = APPEARANCES[severity];
  useAnnouncement(severity === 'error' ? message : null);

  return (
    <View
      className={`min-h-[52px] rounded-2xl px-3.5 ${isLargeText ? '' : 'flex-row items-center gap-2.5'} ${className}`}
    >
      {!isLargeText && <Icon name={icon} size={22} color={color} />}
      <AppText role="alert" variant="paragraph" color={color} className="shrink grow py-2.5">
        {message}
      </AppText>
      {action && (
        <Touchable className="min-h-11 min-w-11 justify-center" onPress={action.onPress}>
          <AppText variant="label" color={color}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
