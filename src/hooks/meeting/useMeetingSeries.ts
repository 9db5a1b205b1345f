import { useSetAtom } from 'jotai';
import { useState } from 'react';

import { toastAtom } from '@/atoms/feedback';
import { useConfirmSaved } from '@/hooks/autosave/useConfirmSaved';
import { useDiaryQuery } from '@/hooks/data/useDiaryQuery';
import { useDiaryWrite } from '@/hooks/data/useDiaryWrite';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';
import { useSeriesPrompts } from '@/hooks/series/useSeriesPrompts';
import { useActionSheet } from '@/hooks/sheets/useSheet';
import type { Meeting } from '@/lib/schemas/meeting';
import { useDiary } from '@/providers/DiaryProvider';
import type { Change } from '@/storage/changes';
import { findOrCreateFollowUp } from '@/storage/followUps';
import {
  applyHeaderToFollowing,
  findVacatedDate,
  MEETING_SERIES,
  setMeetingRepeat,
} from '@/storage/series/meetingSeries';
import { getSeriesPosition, type SeriesPosition } from '@/storage/series/occurrences';
import { getRepeatError, isExtension, type Repeat } from '@/utils/recurrence';

export type MeetingSeries = {
  position: SeriesPosition | null;
  repeatError: string | null;
  changeRepeat: (repeat: Repeat | null) => Promise<void>;
  applyToFollowing: () => Promise<void>;
  openFollowUp: () => Promise<void>;
};

export function useMeetingSeries(
  meeting: Meeting,
  isNew: boolean,
  ensureStored: Change,
): MeetingSeries {
  const { store } = useDiary();
  const { openScreen } = useDiaryNavigation();
  const runWrite = useDiaryWrite();
  const confirmSaved = useConfirmSaved();
  const showActionSheet = useActionSheet();
  const { askEditScope, reportProtected } = useSeriesPrompts('meeting');
  const setToast = useSetAtom(toastAtom);
  const [repeatError, setRepeatError] = useState<string | null>(null);
  const position =
    useDiaryQuery(
      ['seriesPosition', meeting.id, meeting.date, meeting.recurrenceRuleId],
      (executor) => getSeriesPosition(executor, MEETING_SERIES, meeting),
    ) ?? null;

  async function changeRepeat(repeat: Repeat | null): Promise<void> {
    const error = repeat && getRepeatError(meeting.date, repeat, position?.rule ?? null);
    setRepeatError(error);
    if (error !== null || !(await confirmSaved())) return;
    const removesMeetings = !isNew && position !== null && !isExtension(repeat, position.rule);
    if (removesMeetings && (await askEditScope(true)) === null) return;

    await runWrite(async (commit) => {
      await commit(ensureStored);
      reportProtected(await commit((executor) => setMeetingRepeat(executor, meeting.id, repeat)));
    });
  }

  async function applyToFollowing(): Promise<void> {
    if (!(await confirmSaved())) return;
    await runWrite(async (commit) => {
      const vacatedDate = await findVacatedDate(store, meeting);
      const shouldMove =
        vacatedDate !== null &&
        (await showActionSheet({
          title: 'This meeting was moved',
          message: 'Should the following meetings move in the same way?',
          options: [
            { value: false, label: 'Keep their dates', icon: 'calendar-outline' },
            { value: true, label: 'Move them too', icon: 'repeat' },
          ],
        }));
      if (shouldMove === null) return;
      const protectedCount = await commit((executor) =>
        applyHeaderToFollowing(executor, meeting.id, shouldMove ? vacatedDate : null),
      );
      setToast({ message: 'Following meetings updated' });
      reportProtected(protectedCount);
    });
  }

  async function openFollowUp(): Promise<void> {
    if (!(await confirmSaved())) return;
    await runWrite(async (commit) => {
      await commit(ensureStored);
      await openScreen('Meeting', {
        meetingId: await commit((executor) => findOrCreateFollowUp(executor, meeting.id)),
      });
    });
  }

  return { position, repeatError, changeRepeat, applyToFollowing, openFollowUp };
}
