import type { ReactNode } from 'react';

import { ChipButton } from '@/components/buttons/ChipButton';
import { Separator } from '@/components/layout/Separator';
import { type Frequency, recurrenceRuleSchema } from '@/lib/schemas/recurrenceRule';
import type { SeriesPosition } from '@/storage/series/occurrences';
import { describeFrequency, getDefaultRepeatEnd, type Repeat } from '@/utils/recurrence';

import { ChoiceRow } from './ChoiceRow';
import { FieldError } from './FieldError';
import { FormRow } from './FormRow';
import { PickerButton } from './PickerButton';

const CHOICES = ['never', ...recurrenceRuleSchema.shape.frequency.options] as const;

type RepeatRowsProps = {
  date: string;
  repeat: Repeat | null;
  position: SeriesPosition | null;
  error: string | null;
  onChange: (repeat: Repeat | null) => unknown;
};

export function RepeatRows({
  date,
  repeat,
  position,
  error,
  onChange,
}: RepeatRowsProps): ReactNode {
  function describeChoice(choice: Frequency | 'never'): string {
    if (choice === 'never') return 'Never';
    return describeFrequency(
      choice,
      position?.rule.frequency === choice ? position.rule.startDate : date,
    );
  }

  function handleChoose(choice: Frequency | 'never'): unknown {
    return onChange(
      choice === 'never' ? null : { frequency: choice, endDate: getDefaultRepeatEnd(choice, date) },
    );
  }

  return (
    <>
      <ChoiceRow
        label="Repeat"
        options={CHOICES.map((value) => ({ value, label: describeChoice(value) }))}
        value={repeat?.frequency ?? 'never'}
        onChange={handleChoose}
      />
      {repeat && (
        <>
          <Separator />
          <FormRow label="Until">
            <PickerButton
              label="Repeat until"
              mode="date"
              value={repeat.endDate}
              isInvalid={error !== null}
              onChange={(endDate) => onChange({ frequency: repeat.frequency, endDate })}
            />
          </FormRow>
          <FieldError message={error} />
        </>
      )}
    </>
  );
}

type ExtendSeriesRowProps = { repeat: Repeat; onChange: (repeat: Repeat) => unknown };

export function ExtendSeriesRow({
  repeat: { frequency, endDate },
  onChange,
}: ExtendSeriesRowProps): ReactNode {
  return (
    <FormRow label="Last in this series" icon="repeat">
      <ChipButton
        label="Extend"
        tone="schedule"
        onPress={() => onChange({ frequency, endDate: getDefaultRepeatEnd(frequency, endDate) })}
      />
    </FormRow>
  );
}
