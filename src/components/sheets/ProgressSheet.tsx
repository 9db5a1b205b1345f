import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { ProgressSheetContent } from '@/atoms/sheet';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import { useAnnouncement } from '@/hooks/layout/useAnnouncement';
import { useAndroidBack } from '@/hooks/navigation/useAndroidBack';
import { useColors } from '@/providers/ThemeProvider';

import { WindowOverlay } from './WindowOverlay';

export function ProgressSheet({ title, fraction }: ProgressSheetContent): ReactNode {
  const colors = useColors();
  useAnnouncement(title);
  // Leaving now would discard a new record that is about to receive its first image.
  useAndroidBack(true, () => {});

  return (
    <WindowOverlay>
      <View className="flex-1 items-center justify-center bg-backdrop">
        <Card className="w-72 gap-4 p-6">
          <AppText variant="cardTitle" className="text-center">
            {title}
          </AppText>
          {fraction === undefined ? (
            <ActivityIndicator accessibilityLabel={title} color={colors.accent} />
          ) : (
            <ProgressBar label={title} fraction={fraction} />
          )}
        </Card>
      </View>
    </WindowOverlay>
  );
}
