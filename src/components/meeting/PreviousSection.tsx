import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { todayAtom } from '@/atoms/dates';
import { ActionRow } from '@/components/actions/ActionRow';
import { RowButton } from '@/components/buttons/RowButton';
import { RowSummary } from '@/components/lists/RowSummary';
import { Icon } from '@/components/text/Icon';
import type { ExpandedSections } from '@/hooks/meeting/useExpandedSections';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';
import type { MeetingHistory } from '@/storage/followUps';
import { formatShortDate } from '@/utils/dateFormat';

import { CollapsibleSection } from './CollapsibleSection';

const ACTIONS_PER_STEP = 10;

type PreviousSectionProps = { history: MeetingHistory; sections: ExpandedSections };

/** The last meeting's decisions and the actions still open. They are the originals, not copies. */
export function PreviousSection({
  history: { previousMeeting, openActions },
  sections,
}: PreviousSectionProps): ReactNode {
  const { openScreen } = useDiaryNavigation();
  const today = useAtomValue(todayAtom);
  const [visibleCount, setVisibleCount] = useState(ACTIONS_PER_STEP);

  return (
    <CollapsibleSection
      section="previous"
      sections={sections}
      detail={openActions.length > 0 ? `${openActions.length} open` : undefined}
    >
      {previousMeeting.decisions.map((decision, index) => (
        <View
          key={index}
          className="flex-row items-center border-b border-separator py-[7px] pr-3.5"
        >
          <View className="w-[50px] items-center">
            <Icon name="flag-outline" size={18} color="meetingText" />
          </View>
          <RowSummary title={decision} titleVariant="body" caption="Decision" />
        </View>
      ))}
      {openActions.slice(0, visibleCount).map((actionItem) => (
        <View key={actionItem.id} className="border-b border-separator">
          <ActionRow actionItem={actionItem} />
        </View>
      ))}
      {openActions.length > visibleCount && (
        <RowButton
          icon="chevron-down"
          color="accent"
          label="Show more actions"
          onPress={() => setVisibleCount(visibleCount + ACTIONS_PER_STEP)}
        />
      )}
      <RowButton
        icon="arrow-undo-outline"
        color="meetingText"
        label={`Open the meeting of ${formatShortDate(previousMeeting.date, today)}`}
        onPress={() => openScreen('Meeting', { meetingId: previousMeeting.id })}
      />
    </CollapsibleSection>
  );
}
