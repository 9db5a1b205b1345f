import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '@/components/buttons/RoundButton';
import { SaveErrorBanner } from '@/components/feedback/SaveErrorBanner';
import { ModalHeader } from '@/components/headers/ModalHeader';
import { ZoomPager } from '@/components/images/ZoomPager';
import { useAttachments } from '@/hooks/attachments/useAttachments';
import { useImageDeletion } from '@/hooks/attachments/useImageDeletion';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';
import type { StackScreenProps } from '@/lib/routes';
import { ThemeProvider } from '@/providers/ThemeProvider';

export function ImageViewerModal({ route }: StackScreenProps<'ImageViewer'>): ReactNode {
  const { closeScreen } = useDiaryNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const attachments = useAttachments(route.params.owner);
  const confirmAndDelete = useImageDeletion();
  const [requestedIndex, setRequestedIndex] = useState(route.params.initialIndex);

  const imageCount = attachments?.length;
  const index = Math.min(requestedIndex, (imageCount ?? 0) - 1);
  const attachment = attachments?.[index];

  useEffect(() => {
    if (imageCount === 0) closeScreen();
  }, [imageCount, closeScreen]);

  if (!attachment) return <ThemeProvider appearance="dark" />;
  return (
    <ThemeProvider appearance="dark">
      <StatusBar style="light" />
      <ZoomPager attachments={attachments} index={index} onIndexChange={setRequestedIndex} />
      <View className="bg-backdrop" style={{ paddingTop: top }}>
        <ModalHeader
          title={`${index + 1} of ${imageCount}`}
          button={
            <RoundButton
              icon="trash-outline"
              color="danger"
              label="Delete"
              onPress={() => confirmAndDelete(attachment)}
            />
          }
          onClose={closeScreen}
        />
        <SaveErrorBanner />
      </View>
      <View
        pointerEvents="box-none"
        className="absolute inset-x-4 flex-row justify-between"
        style={{ bottom: bottom + 12 }}
      >
        <View>
          {index > 0 && (
            <RoundButton
              icon="chevron-back"
              label="Previous image"
              onPress={() => setRequestedIndex(index - 1)}
            />
          )}
        </View>
        {index < attachments.length - 1 && (
          <RoundButton
            icon="chevron-forward"
            label="Next image"
            onPress={() => setRequestedIndex(index + 1)}
          />
        )}
      </View>
    </ThemeProvider>
  );
}
