import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RoundButton } from '@/components/buttons/RoundButton';
import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/text/Icon';
import type { Period } from '@/hooks/calendar/usePeriod';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';
import { useDateTimePicker } from '@/hooks/sheets/useDateTimePicker';

import { TabHeader } from './TabHeader';

type PeriodHeaderProps = { period: Period; title: string; subtitle?: string };

export function PeriodHeader({ period, title, subtitle }: PeriodHeaderProps): ReactNode {
  const { selectDate, openScreen } = useDiaryNavigation();
  const showPicker = useDateTimePicker();

  const arrows = [
    { label: `Previous ${period.scope}`, icon: 'chevron-back', date: period.previousDate },
    { label: `Next ${period.scope}`, icon: 'chevron-forward', date: period.nextDate },
  ] as const;

  function handleTitlePress(): Promise<void> {
    return showPicker({ title: 'Go to date', mode: 'date', value: period.date }, selectDate);
  }

  return (
    <TabHeader
      title={title}
      subtitle={subtitle}
      titleAction={{ label: 'go to date', onPress: handleTitlePress }}
    >
      <View className="h-11 flex-row items-center rounded-full border border-separator bg-surface">
        {arrows.map(({ label, icon, date }) => (
          <Touchable
            key={icon}
            aria-label={label}
            disabled={date === null}
            className="size-11 items-center justify-center"
            onPress={() => date !== null && selectDate(date)}
          >
            <Icon name={icon} color={date === null ? 'separator' : 'textPrimary'} />
          </Touchable>
        ))}
      </View>
      <RoundButton icon="search-outline" label="Search" onPress={() => openScreen('Search')} />
    </TabHeader>
  );
}
