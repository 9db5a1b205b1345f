import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { FormRow } from '@/components/form/FormRow';
import { PickerButton } from '@/components/form/PickerButton';
import { RepeatRows } from '@/components/form/RepeatRows';
import { RowGroup } from '@/components/layout/RowGroup';
import { Icon } from '@/components/text/Icon';
import { useDraftValue } from '@/hooks/autosave/useDraft';
import type { MeetingHeaderDrafts } from '@/hooks/meeting/useMeetingHeader';
import type { MeetingSeries } from '@/hooks/meeting/useMeetingSeries';
import { isTimeRangeValid } from '@/lib/schemas/fields';
import { suggestStartTime } from '@/utils/newRecords';
import { addMinutes, DEFAULT_DURATION_MINUTES } from '@/utils/times';

type MeetingTimeFormProps = { drafts: MeetingHeaderDrafts; series: MeetingSeries };

export function MeetingTimeForm({ drafts, series }: MeetingTimeFormProps): ReactNode {
  const date = useDraftValue(drafts.date);
  const times = useDraftValue(drafts.times);

  const suggestedStart = times.start ?? suggestStartTime(date);
  const timeRows = [
    { field: 'start', rowLabel: 'Starts', label: 'Start time', suggestedTime: suggestedStart },
    {
      field: 'end',
      rowLabel: 'Ends',
      label: 'End time',
      suggestedTime: addMinutes(suggestedStart, DEFAULT_DURATION_MINUTES),
    },
  ] as const;

  return (
    <View className="-mx-1 mb-1">
      <RowGroup>
        <FormRow label="Date">
          <PickerButton
            label="Date"
            mode="date"
            value={date}
            onChange={(value) => drafts.date.saveValue(value)}
          />
        </FormRow>
        {timeRows.map(({ field, rowLabel, label, suggestedTime }) => (
          <FormRow key={field} label={rowLabel}>
            {times[field] !== null && (
              <Touchable
                aria-label={`Clear ${field} time`}
                className="-mr-2 size-11 items-center justify-center"
                onPress={() => drafts.times.saveValue({ ...times, [field]: null })}
              >
                <Icon name="close-circle" size={18} color="textTertiary" />
              </Touchable>
            )}
            <PickerButton
              label={label}
              mode="time"
              value={times[field]}
              suggestedTime={suggestedTime}
              isInvalid={field === 'end' && !isTimeRangeValid(times)}
              onChange={(time) => drafts.times.saveValue({ ...times, [field]: time })}
            />
          </FormRow>
        ))}
        <RepeatRows
          date={date}
          repeat={series.position?.rule ?? null}
          position={series.position}
          error={series.repeatError}
          onChange={series.changeRepeat}
        />
      </RowGroup>
    </View>
  );
}
