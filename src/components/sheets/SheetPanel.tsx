import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/buttons/Button';
import { FadeInView } from '@/components/layout/FadeInView';
import { AppText } from '@/components/text/AppText';
import { useAnnouncement } from '@/hooks/layout/useAnnouncement';
import { useAndroidBack } from '@/hooks/navigation/useAndroidBack';

import { WindowOverlay } from './WindowOverlay';

const ENTRY_DURATION_MS = 250;
const ENTRY_ANIMATION = FadeInDown.duration(ENTRY_DURATION_MS);

type SheetPanelProps = PropsWithChildren<{
  title: string;
  message?: string;
  cancelLabel?: string;
  onDismiss: () => void;
}>;

/** The frame of every in-app sheet. A native alert would stay visible above the lock screen. */
export function SheetPanel({
  title,
  message,
  cancelLabel = 'Cancel',
  onDismiss,
  children,
}: SheetPanelProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  // Until then touches are absorbed, so that a double tap cannot confirm what it opened.
  const [hasEntered, setHasEntered] = useState(false);

  useAndroidBack(true, onDismiss);
  useAnnouncement(title);
  useEffect(() => {
    const timeoutId = setTimeout(() => setHasEntered(true), ENTRY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <WindowOverlay>
      <View
        className="flex-1 justify-end"
        // A flattened view would not receive the VoiceOver escape gesture.
        collapsable={false}
        pointerEvents={hasEntered ? 'auto' : 'box-only'}
        style={{ paddingTop: top + 16 }}
        onAccessibilityEscape={onDismiss}
      >
        <FadeInView style={StyleSheet.absoluteFill}>
          <Pressable aria-hidden className="flex-1 bg-backdrop" onPress={onDismiss} />
        </FadeInView>
        <Animated.View entering={ENTRY_ANIMATION} style={{ flexShrink: 1 }}>
          <View
            role="dialog"
            className="shrink overflow-hidden rounded-t-[28px] border-t border-separator bg-background"
          >
            <ScrollView bounces={false}>
              <View className="gap-2.5 px-4 pt-5" style={{ paddingBottom: bottom + 12 }}>
                <View className="gap-1 px-2 pb-1.5">
                  <AppText role="heading" variant="cardTitle" className="text-center">
                    {title}
                  </AppText>
                  {message !== undefined && (
                    <AppText variant="paragraph" color="textSecondary" className="text-center">
                      {message}
                    </AppText>
                  )}
                </View>
                {children}
                <Button label={cancelLabel} variant="secondary" onPress={onDismiss} />
              </View>
            </ScrollView>
          </View>
        </Animated.View>
      </View>
    </WindowOverlay>
  );
}
