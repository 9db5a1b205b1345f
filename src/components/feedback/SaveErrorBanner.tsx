import { useIsFocused } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { failedWriteAtom } from '@/atoms/feedback';
import { useSaveStatus } from '@/hooks/autosave/useDraft';
import { SAVE_FAILED_MESSAGE } from '@/lib/messages';
import { useDraftRegistry } from '@/providers/DiaryProvider';

import { Banner } from './Banner';

export function SaveErrorBanner(): ReactNode {
  const isFocused = useIsFocused();
  const registry = useDraftRegistry();
  const saveStatus = useSaveStatus();
  const failedWrite = useAtomValue(failedWriteAtom);

  async function handleRetry(): Promise<void> {
    await registry.flushDrafts();
    await failedWrite?.retry();
  }

  if (!isFocused || (saveStatus !== 'failed' && failedWrite === null)) return null;
  return (
    <View className="px-4 pb-2">
      <Banner
        severity="error"
        message={SAVE_FAILED_MESSAGE}
        action={{ label: 'Retry', onPress: handleRetry }}
      />
    </View>
  );
}
