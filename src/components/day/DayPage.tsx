import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { todayAtom } from '@/atoms/dates';
import { ActionRow } from '@/components/actions/ActionRow';
import { BackupReminder } from '@/components/backup/BackupReminder';
import { RowButton } from '@/components/buttons/RowButton';
import { LoadingState } from '@/components/feedback/LoadingState';
import { ThumbnailGrid } from '@/components/images/Thumbnails';
import { Card } from '@/components/layout/Card';
import { PageScrollView } from '@/components/layout/PageScrollView';
import { RowGroup } from '@/components/layout/RowGroup';
import { Section } from '@/components/layout/Section';
import { NoteCard } from '@/components/notes/NoteCard';
import { MemoSection } from '@/components/plans/MemoSection';
import { PlanSection } from '@/components/plans/PlanSection';
import { useDayPage } from '@/hooks/calendar/useDayPage';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';
import { formatNumber } from '@/utils/text';

import { DayEntries } from './DayEntries';

export function DayPage({ date }: { date: string }): ReactNode {
  const { openPage } = useDiaryNavigation();
  const today = useAtomValue(todayAtom);
  const day = useDayPage(date);
  if (!day) return <LoadingState />;

  const hiddenActionCount = day.dueActionCount - day.dueActions.length;

  return (
    <PageScrollView>
      {date === today && <BackupReminder />}
      <DayEntries date={date} entries={day.entries} />
      {day.dueActionCount > 0 && (
        <Section title="Actions due" detail={formatNumber(day.dueActionCount)}>
          <RowGroup>
            {day.dueActions.map((actionItem) => (
              <ActionRow key={actionItem.id} actionItem={actionItem} />
            ))}
            {hiddenActionCount > 0 && (
              <RowButton
                icon="arrow-forward"
                color="accent"
                label={`${formatNumber(hiddenActionCount)} more in Open actions`}
                onPress={() => openPage('actions')}
              />
            )}
          </RowGroup>
        </Section>
      )}
      <PlanSection title="Plan" scope="day" periodKey={date} items={day.planItems} />
      <MemoSection
        title="Day note"
        placeholder="Write about your day"
        scope="day"
        periodKey={date}
        text={day.memoText}
      />
      {day.attachments.length > 0 && (
        <Section title="Images" detail={String(day.attachments.length)}>
          <Card>
            <ThumbnailGrid attachments={day.attachments} />
          </Card>
        </Section>
      )}
      {day.notes.length > 0 && (
        <Section title="Notes">
          {day.notes.map((note) => (
            <NoteCard key={note.id} note={note} />
          ))}
        </Section>
      )}
    </PageScrollView>
  );
}
