import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { PAGE_SIZE } from '@/lib/limits';
import { useDiary } from '@/providers/DiaryProvider';
import type { SqlExecutor } from '@/services/store';

export type PagedRows<Row> = {
  /** Undefined until the first page has loaded. */
  rows: Row[] | undefined;
  /** Identifies the query that `rows` came from. */
  listKey: string;
  loadNextPage: () => void;
};

export function usePagedQuery<Row>(
  queryKey: QueryKey,
  readPage: (executor: SqlExecutor, offset: number) => Promise<Row[]>,
): PagedRows<Row> {
  const { store } = useDiary();
  const navigation = useNavigation();
  const { data, isPlaceholderData, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(store, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length < PAGE_SIZE ? null : offset + PAGE_SIZE,
    placeholderData: keepPreviousData,
    enabled: () => navigation.isFocused(),
  });
  const rows = useMemo(() => data?.pages.flat(), [data]);
  const requestedKey = JSON.stringify(queryKey);
  const [listKey, setListKey] = useState(requestedKey);
  if (!isPlaceholderData && listKey !== requestedKey) setListKey(requestedKey);

  function loadNextPage(): void {
    if (hasNextPage && navigation.isFocused()) void fetchNextPage({ cancelRefetch: false });
  }

  // The previous query's lack of rows must not show as this query's empty state.
  const isLoading = isPlaceholderData && rows?.length === 0;
  return { rows: isLoading ? undefined : rows, listKey, loadNextPage };
}
