import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/layout/Section';
import type { ColorToken } from '@/lib/colors';

import { PagedList, type PagedListProps } from './PagedList';

export type RowGroupHeader = { title: string; titleColor?: ColorToken; detail?: string };

type GroupedListProps<Row> = PagedListProps<Row> & { getHeader: (row: Row) => RowGroupHeader };

/** A paged list in which consecutive rows with the same header share a card. */
export function GroupedList<Row extends { id: string }>({
  pagedRows,
  emptyState,
  getHeader,
  renderRow,
}: GroupedListProps<Row>): ReactNode {
  function getTitleAt(index: number): string | undefined {
    const row = pagedRows.rows?.[index];
    return row && getHeader(row).title;
  }

  function renderGroupedRow(row: Row, index: number): ReactElement {
    const header = getHeader(row);
    const isFirst = getTitleAt(index - 1) !== header.title;
    const isLast = getTitleAt(index + 1) !== header.title;
    return (
      <View>
        {isFirst && <Section {...header} />}
        <View
          className={`border-x border-b border-separator bg-surface ${isFirst ? 'rounded-t-2xl border-t' : ''} ${isLast ? 'rounded-b-2xl' : ''}`}
        >
          {renderRow(row, index)}
        </View>
      </View>
    );
  }

  return <PagedList pagedRows={pagedRows} emptyState={emptyState} renderRow={renderGroupedRow} />;
}
