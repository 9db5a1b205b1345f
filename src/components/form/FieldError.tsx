import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { Icon } from '@/components/text/Icon';
import { useAnnouncement } from '@/hooks/layout/useAnnouncement';

type FieldErrorProps = { message: string | null | undefined; className?: string };

export function FieldError({ message, className = 'px-3.5 pb-2.5' }: FieldErrorProps): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View className={`flex-row items-center gap-1 ${className}`}>
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText role="alert" variant="caption" color="danger" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
