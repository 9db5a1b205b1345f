import { useMemo } from 'react';

import type { Draft } from '@/autosave/Draft';
import { useDraft, useTextDraft } from '@/hooks/autosave/useDraft';
import type { RecordEditor } from '@/hooks/autosave/useRecordEditor';
import { MAX_LENGTH } from '@/lib/limits';
import { UNTITLED_MEETING_TITLE } from '@/lib/messages';
import { isTimeRangeValid } from '@/lib/schemas/fields';
import type { Meeting } from '@/lib/schemas/meeting';
import { updateNewMeetingHeader } from '@/storage/series/meetingSeries';
import { isBlank } from '@/utils/text';

export type MeetingTimes = Pick<Meeting, 'start' | 'end'>;

export type MeetingHeaderDrafts = {
  title: Draft<string>;
  date: Draft<string>;
  times: Draft<MeetingTimes>;
  participants: Draft<string>;
  location: Draft<string>;
  important: Draft<boolean>;
};

function getStorableTitle(text: string): string {
  return isBlank(text) ? UNTITLED_MEETING_TITLE : text;
}

export function useMeetingHeader(
  meeting: Meeting,
  isNew: boolean,
  editor: RecordEditor<Meeting>,
): MeetingHeaderDrafts {
  // A new meeting shows a blank title field while it is stored as untitled.
  const storedTitle = isNew && meeting.title === UNTITLED_MEETING_TITLE ? '' : meeting.title;
  const storedTimes = useMemo(
    () => ({ start: meeting.start, end: meeting.end }),
    [meeting.start, meeting.end],
  );

  const { draftKey } = editor;

  function saveFields(changes: Partial<Meeting>): Promise<void> {
    return isNew
      ? editor.saveChange((executor) => updateNewMeetingHeader(executor, meeting.id, changes))
      : editor.saveFields(changes);
  }

  return {
    title: useDraft(storedTitle, {
      key: `${draftKey}/title`,
      save: (text) => saveFields({ title: getStorableTitle(text) }),
      isEqual: (first, second) => getStorableTitle(first) === getStorableTitle(second),
      validate: (text, savedText) => {
        const isTooLong = text.length > MAX_LENGTH.title;
        const keepsSavedTitle = isTooLong || (!isNew && isBlank(text));
        return { storableValue: keepsSavedTitle ? savedText : text, hasRejectedInput: isTooLong };
      },
    }),
    date: useDraft(meeting.date, { key: `${draftKey}/date`, save: (date) => saveFields({ date }) }),
    times: useDraft(storedTimes, {
      key: `${draftKey}/times`,
      save: (times) => saveFields(times),
      validate: (times, savedTimes) => {
        const isValid = isTimeRangeValid(times);
        return { storableValue: isValid ? times : savedTimes, hasRejectedInput: !isValid };
      },
    }),
    participants: useTextDraft(meeting.participants, {
      key: `${draftKey}/participants`,
      maxLength: MAX_LENGTH.participants,
      save: (participants) => saveFields({ participants }),
    }),
    location: useTextDraft(meeting.location, {
      key: `${draftKey}/location`,
      maxLength: MAX_LENGTH.location,
      save: (location) => saveFields({ location }),
    }),
    important: useDraft(meeting.important, {
      key: `${draftKey}/important`,
      save: (important) => saveFields({ important }),
    }),
  };
}
