import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/buttons/Button';
import { useAnnouncement } from '@/hooks/layout/useAnnouncement';

import { StatusMessage } from './StatusMessage';

type ErrorScreenProps = PropsWithChildren<{
  title: string;
  message: string;
  onRetry: () => unknown;
}>;

/** `children` are further buttons, below Retry. */
export function ErrorScreen({ title, message, onRetry, children }: ErrorScreenProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  useAnnouncement(title);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top, paddingBottom: bottom }}>
      <ScrollView contentContainerClassName="grow justify-center px-4 py-6">
        <StatusMessage icon="alert-circle-outline" tone="danger" title={title} message={message} />
        <View className="gap-2.5 px-4">
          <Button label="Retry" onPress={onRetry} />
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
