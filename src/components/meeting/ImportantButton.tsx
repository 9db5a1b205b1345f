import type { ReactNode } from 'react';

import type { Draft } from '@/autosave/Draft';
import { RoundButton } from '@/components/buttons/RoundButton';
import { useDraftValue } from '@/hooks/autosave/useDraft';

export function ImportantButton({ draft }: { draft: Draft<boolean> }): ReactNode {
  const isImportant = useDraftValue(draft);
  return (
    <RoundButton
      role="switch"
      aria-checked={isImportant}
      label="Important"
      icon={isImportant ? 'star' : 'star-outline'}
      color={isImportant ? 'importantMarker' : 'textPrimary'}
      onPress={() => draft.saveValue(!isImportant)}
    />
  );
}
