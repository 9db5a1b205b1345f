import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { StatusMessageProps } from '@/components/feedback/StatusMessage';
import { SearchField } from '@/components/form/SearchField';
import { TabHeader } from '@/components/headers/TabHeader';
import { createAddAction } from '@/components/layout/FloatingActions';
import { Screen } from '@/components/layout/Screen';
import { PagedList } from '@/components/lists/PagedList';
import { NoteCard } from '@/components/notes/NoteCard';
import { useDiaryQuery } from '@/hooks/data/useDiaryQuery';
import { usePagedQuery } from '@/hooks/data/usePagedQuery';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';
import { countNotes, listNotePage } from '@/storage/notes';
import { formatCount, isBlank } from '@/utils/text';

const EMPTY_STATE: StatusMessageProps = {
  icon: 'document-text-outline',
  title: 'No notes yet',
  message: 'Add a note for anything worth keeping, and it saves as you type.',
};
const NO_RESULTS_STATE: StatusMessageProps = {
  icon: 'search-outline',
  title: 'No notes found',
  message: 'Try fewer or shorter words.',
};

export function NotesTab(): ReactNode {
  const { openNewNote } = useDiaryNavigation();
  const [query, setQuery] = useState('');
  const noteCount = useDiaryQuery(['noteCount'], countNotes);
  const pagedNotes = usePagedQuery(['noteList', query], (executor, offset) =>
    listNotePage(executor, query, offset),
  );

  return (
    <Screen
      header={
        <TabHeader
          title="Notes"
          subtitle={noteCount === undefined ? undefined : formatCount(noteCount, 'note')}
        />
      }
      actions={[createAddAction('Note', 'accent', openNewNote)]}
    >
      <View className="px-4 pb-2.5 pt-1">
        <SearchField label="Search notes" query={query} onChange={setQuery} />
      </View>
      <PagedList
        pagedRows={pagedNotes}
        emptyState={isBlank(query) ? EMPTY_STATE : NO_RESULTS_STATE}
        renderRow={(note) => <NoteCard note={note} />}
      />
    </Screen>
  );
}
