import { useAtomValue } from 'jotai';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { todayAtom } from '@/atoms/dates';
import { Checkbox } from '@/components/buttons/Checkbox';
import { Touchable } from '@/components/buttons/Touchable';
import { RowSummary } from '@/components/lists/RowSummary';
import { useActionCompletion } from '@/hooks/actions/useActionCompletion';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';
import type { ActionItemSummary } from '@/lib/summaries';
import { formatDueDate } from '@/utils/actionItems';
import { joinDetails, joinNameParts } from '@/utils/text';

import { DueChip } from './DueChip';

/** An action item shown outside its meeting. */
export const ActionRow = memo(function ActionRow({
  actionItem,
}: {
  actionItem: ActionItemSummary;
}): ReactNode {
  const { openScreen } = useDiaryNavigation();
  const setCompletion = useActionCompletion();
  const today = useAtomValue(todayAtom);
  const { id, text, owner, done, meetingId, meetingTitle } = actionItem;

  return (
    <View className="flex-row items-center">
      <Checkbox
        key={id}
        label={text}
        isChecked={done}
        onChange={(isDone) => setCompletion(actionItem, isDone)}
      />
      <Touchable
        aria-label={joinNameParts(text, owner, meetingTitle, formatDueDate(actionItem, today))}
        className="min-h-[54px] flex-1 flex-row items-center py-[7px] pr-3.5"
        onPress={() => openScreen('Meeting', { meetingId, section: 'actions' })}
      >
        <RowSummary
          title={text}
          titleVariant="body"
          caption={joinDetails(owner, meetingTitle)}
          isDone={done}
        >
          <DueChip actionItem={actionItem} />
        </RowSummary>
      </Touchable>
    </View>
  );
});
