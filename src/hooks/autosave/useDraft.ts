import { useEffect, useLayoutEffect, useState, useSyncExternalStore } from 'react';

import type { Draft, DraftConfig, SaveStatus } from '@/autosave/Draft';
import { useDraftRegistry } from '@/providers/DiaryProvider';

/**
 * Returns the draft of one stored field, without subscribing to its value. `config` is read once
 * per key, so input is always saved to the record that it was typed in.
 */
export function useDraft<Value>(storedValue: Value, config: DraftConfig<Value>): Draft<Value> {
  const registry = useDraftRegistry();
  const [draft, setDraft] = useState(() => registry.findOrCreateDraft(storedValue, config));
  if (draft.key !== config.key) setDraft(registry.findOrCreateDraft(storedValue, config));

  // A layout effect, because a later save could make storedValue stale before a passive one runs.
  useLayoutEffect(() => draft.adoptStoredValue(storedValue), [draft, storedValue]);
  useEffect(() => registry.mountDraft(draft), [registry, draft]);

  return draft;
}

type TextDraftConfig = Pick<DraftConfig<string>, 'key' | 'save'> & { maxLength: number };

export function useTextDraft(
  storedText: string,
  { key, maxLength, save }: TextDraftConfig,
): Draft<string> {
  return useDraft(storedText, {
    key,
    save,

    validate: (text, savedText) => {
      const isTooLong = text.length > maxLength;
      return { storableValue: isTooLong ? savedText : text, hasRejectedInput: isTooLong };
    },
  });
}

/** Re-renders only when the result of `select` changes identity. */
export function useDraftSelector<Value, Selection>(
  draft: Draft<Value>,
  select: (value: Value) => Selection,
): Selection {
  return useSyncExternalStore(draft.subscribe, () => select(draft.value));
}

export function useDraftValue<Value>(draft: Draft<Value>): Value {
  return useDraftSelector(draft, (value) => value);
}

/** Combines the drafts whose key starts with `keyPrefix`, or all drafts without it. */
export function useSaveStatus(keyPrefix?: string): SaveStatus {
  const registry = useDraftRegistry();
  return useSyncExternalStore(registry.subscribe, () => registry.getStatus(keyPrefix));
}
