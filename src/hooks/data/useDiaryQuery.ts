import { useIsFocused } from '@react-navigation/native';
import { type QueryKey, useQuery } from '@tanstack/react-query';

import { useDiary } from '@/providers/DiaryProvider';
import type { SqlExecutor } from '@/services/store';

type Read<Data> = (executor: SqlExecutor) => Promise<Data>;

/**
 * Reads data for display. Returns undefined while loading, and throws a failed read to the
 * screen's error boundary. A hidden screen refetches when it regains focus.
 */
export function useDiaryQuery<Data>(queryKey: QueryKey, read: Read<Data>): Data | undefined {
  const { store } = useDiary();
  const isFocused = useIsFocused();
  // Without gcTime a hidden screen would lose its data, and remount its content on return.
  return useQuery({ queryKey, queryFn: () => read(store), subscribed: isFocused, gcTime: Infinity })
    .data;
}

/**
 * Reads data for editing. It stays current on hidden screens and is not cached after unmounting,
 * so an editor never starts from stale text.
 */
export function useEditorQuery<Data>(queryKey: QueryKey, read: Read<Data>): Data | undefined {
  const { store } = useDiary();
  return useQuery({ queryKey, queryFn: () => read(store), gcTime: 0 }).data;
}
