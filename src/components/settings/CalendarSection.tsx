import { useAtom } from 'jotai';
import type { ReactNode } from 'react';

import { weekStartAtom } from '@/atoms/dates';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { Section } from '@/components/layout/Section';
import { useDiaryWrite } from '@/hooks/data/useDiaryWrite';
import type { WeekStart } from '@/lib/schemas/settings';
import { changeWeekStart } from '@/storage/weekStart';

const WEEK_START_OPTIONS = [
  { value: 'mon', label: 'Monday' },
  { value: 'sun', label: 'Sunday' },
] as const;

export function CalendarSection(): ReactNode {
  const runWrite = useDiaryWrite();
  const [weekStart, setWeekStart] = useAtom(weekStartAtom);

  function handleChange(nextWeekStart: WeekStart): Promise<void> {
    return runWrite(async (commit) => {
      await commit((executor) => changeWeekStart(executor, nextWeekStart));
      setWeekStart(nextWeekStart);
    });
  }

  return (
    <Section title="Calendar">
      <RowGroup>
        <ChoiceRow
          label="Week starts on"
          icon="calendar-outline"
          options={WEEK_START_OPTIONS}
          value={weekStart}
          onChange={handleChange}
        />
      </RowGroup>
    </Section>
  );
}
