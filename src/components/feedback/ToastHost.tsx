import { useIsFocused } from '@react-navigation/native';
import { useAtom } from 'jotai';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { toastAtom } from '@/atoms/feedback';
import { Touchable } from '@/components/buttons/Touchable';
import { FadeInView } from '@/components/layout/FadeInView';
import { AppText } from '@/components/text/AppText';
import { useAnnouncement } from '@/hooks/layout/useAnnouncement';

const MESSAGE_TIMEOUT_MS = 5_000;
const UNDO_TIMEOUT_MS = 10_000;

export function ToastHost(): ReactNode {
  const isFocused = useIsFocused();
  const [currentToast, setToast] = useAtom(toastAtom);
  const toast = isFocused ? currentToast : null;
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (toast === null) return;
    const timeoutId = setTimeout(
      () => setToast(null),
      toast.onUndo ? UNDO_TIMEOUT_MS : MESSAGE_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast, setToast]);

  function handleUndo(): unknown {
    setToast(null);
    return toast?.onUndo?.();
  }

  if (toast === null) return null;
  return (
    <FadeInView>
      <View className="mx-4 mb-3 min-h-12 flex-row items-center rounded-2xl bg-textPrimary">
        <AppText variant="paragraph" color="background" className="flex-1 px-4 py-2.5">
          {toast.message}
        </AppText>
        {toast.onUndo && (
          <Touchable className="min-h-12 justify-center px-4" onPress={handleUndo}>
            <AppText variant="label" color="background">
              Undo
            </AppText>
          </Touchable>
        )}
      </View>
    </FadeInView>
  );
}
