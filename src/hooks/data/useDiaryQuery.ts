import { useNavigation } from '@react-navigation/native';
import { type QueryKey, useQuery, useQueryClient } from '@tanstack/react-query';

import { useDiary } from '@/providers/DiaryProvider';
import type { SqlExecutor } from '@/services/store';

type Read<Data> = (executor: SqlExecutor) => Promise<Data>;

/**
 * Reads data for display. Returns undefined while loading, and throws a failed read to the
 * screen's error boundary. A hidden screen is not refetched until `useRefetchOnFocus` does so.
 */
export function useDiaryQuery<Data>(queryKey: QueryKey, read: Read<Data>): Data | undefined {
  const { store } = useDiary();
  const navigation = useNavigation();
  // As a function, `enabled` follows the focus without re-rendering the screen.
  return useQuery({ queryKey, queryFn: () => read(store), enabled: () => navigation.isFocused() })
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

/** Returns the function to call after each navigation. It loads what the shown screen has missed. */
export function useRefetchOnFocus(): () => void {
  const queryClient = useQueryClient();
  return () =>
    void queryClient.refetchQueries(
      { type: 'active', predicate: ({ state }) => state.isInvalidated || state.data === undefined },
      { cancelRefetch: false },
    );
}
