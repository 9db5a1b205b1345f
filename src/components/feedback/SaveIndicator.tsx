import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { Icon } from '@/components/text/Icon';
import { useSaveStatus } from '@/hooks/autosave/useDraft';
import { MAX_HEADER_FONT_SCALE } from '@/lib/typography';

const APPEARANCES = {
  saving: { label: 'Saving…', color: 'textSecondary' },
  saved: { label: 'Saved', color: 'success' },
  invalid: { label: 'Not saved', color: 'danger' },
  failed: { label: 'Not saved', color: 'danger' },
} as const;

export function SaveIndicator({ draftKey }: { draftKey: string }): ReactNode {
  const status = useSaveStatus(draftKey);
  if (status === 'idle') return null;

  const { label, color } = APPEARANCES[status];
  return (
    <View className="flex-row items-center gap-0.5">
      {status === 'saved' && <Icon name="checkmark" size={14} color={color} />}
      <AppText variant="detail" color={color} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}
