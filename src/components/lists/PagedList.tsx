import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { LoadingState } from '@/components/feedback/LoadingState';
import { StatusMessage, type StatusMessageProps } from '@/components/feedback/StatusMessage';
import type { PagedRows } from '@/hooks/data/usePagedQuery';
import { useScreenInsets } from '@/hooks/layout/useScreenInsets';
import { SCREEN_MARGIN_PT } from '@/lib/layout';

export type PagedListProps<Row> = {
  pagedRows: PagedRows<Row>;
  emptyState: StatusMessageProps;
  renderRow: (row: Row, index: number) => ReactElement;
};

/** A virtualized list that loads its next page near the end. */
export function PagedList<Row extends { id: string }>({
  pagedRows: { rows, listKey, loadNextPage },
  emptyState,
  renderRow,
}: PagedListProps<Row>): ReactNode {
  const { scrollBottomPadding } = useScreenInsets();

  if (rows === undefined) return <LoadingState />;
  return (
    <FlashList
      // A new query starts at the top, and recycled views would be read out in their old order.
      key={listKey}
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={({ item, index }) => renderRow(item, index)}
      ListEmptyComponent={
        <View className="pt-12">
          <StatusMessage {...emptyState} />
        </View>
      }
      // With it, a row inserted at the top would appear above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: SCREEN_MARGIN_PT,
        paddingBottom: scrollBottomPadding,
      }}
      onEndReached={loadNextPage}
    />
  );
}
