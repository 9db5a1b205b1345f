import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';

import { todayAtom } from '@/atoms/dates';
import { FilterChips } from '@/components/buttons/FilterChips';
import type { StatusMessageProps } from '@/components/feedback/StatusMessage';
import { SearchField } from '@/components/form/SearchField';
import { BackHeader } from '@/components/headers/BackHeader';
import { Screen } from '@/components/layout/Screen';
import { GroupedList } from '@/components/lists/GroupedList';
import { SearchResultRow } from '@/components/search/SearchResultRow';
import { usePagedQuery } from '@/hooks/data/usePagedQuery';
import { SEARCH_KINDS, type SearchKind } from '@/lib/search';
import { listSearchPage } from '@/storage/searchResults';
import { formatMonthAndYear } from '@/utils/dateFormat';
import { parseSearchTerms } from '@/utils/searchText';

const FILTER_KINDS = {
  All: SEARCH_KINDS,
  Meetings: ['meeting', 'agenda'],
  Decisions: ['decision'],
  Actions: ['action'],
  Notes: ['note'],
  Schedules: ['schedule'],
  Plans: ['plan'],
  Memos: ['memo'],
} satisfies Record<string, readonly SearchKind[]>;

type Filter = keyof typeof FILTER_KINDS;

const FILTER_OPTIONS = (Object.keys(FILTER_KINDS) as Filter[]).map((value) => ({
  value,
  label: value,
}));

function getEmptyState(hasTerms: boolean, filter: Filter): StatusMessageProps {
  if (hasTerms) {
    return {
      icon: 'search-outline',
      title: 'Nothing found',
      message:
        filter === 'All' ? 'Try fewer or shorter words.' : 'Try other words, or look under All.',
    };
  }
  if (filter === 'Decisions')
    return {
      icon: 'flag-outline',
      tone: 'meeting',
      title: 'No decisions yet',
      message: 'Decisions from all your meetings are listed here.',
    };
  return {
    icon: 'search-outline',
    title: 'Search your diary',
    message: 'Type a word, or choose Decisions to see every decision.',
  };
}

export function SearchPage(): ReactNode {
  const today = useAtomValue(todayAtom);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('All');

  const terms = parseSearchTerms(query);
  const hasTerms = terms.length > 0;
  const criteria = { query, kinds: FILTER_KINDS[filter], today };
  const pagedResults = usePagedQuery(['search', criteria], async (executor, offset) =>
    hasTerms || filter === 'Decisions' ? listSearchPage(executor, criteria, offset) : [],
  );

  const header = (
    <BackHeader>
      <SearchField label="Search everything" query={query} autoFocus onChange={setQuery} />
    </BackHeader>
  );

  return (
    <Screen header={header}>
      <FilterChips options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      <GroupedList
        pagedRows={pagedResults}
        emptyState={getEmptyState(hasTerms, filter)}
        getHeader={(result) => ({ title: formatMonthAndYear(result.date) })}
        renderRow={(result) => <SearchResultRow result={result} terms={terms} />}
      />
    </Screen>
  );
}
