import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { todayAtom } from '@/atoms/dates';
import { pageHistoryAtom } from '@/atoms/pageHistory';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { Icon } from '@/components/text/Icon';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';
import { TAB_BAR_HEIGHT_PT } from '@/lib/layout';
import { type Page, PAGE_TABS, type TabName } from '@/lib/routes';
import { MAX_HEADER_FONT_SCALE } from '@/lib/typography';

import { TodayTabIcon } from './TodayTabIcon';

const TABS = [
  { name: 'Year', firstPage: 'yearCalendar', icon: 'grid' },
  { name: 'Month', firstPage: 'month', icon: 'calendar' },
  { name: 'Today', firstPage: 'day', icon: null },
  { name: 'Meetings', firstPage: 'meetings', icon: 'people' },
  { name: 'Notes', firstPage: 'notes', icon: 'document-text' },
] as const;

export function TabBar({ currentTab }: { currentTab: string | undefined }): ReactNode {
  const { openPage } = useDiaryNavigation();
  const { bottom } = useSafeAreaInsets();
  const today = useAtomValue(todayAtom);
  const pageHistory = useAtomValue(pageHistoryAtom);

  function handlePress(name: TabName, firstPage: Page): Promise<void> {
    if (name === 'Today') return openPage('day', today);
    return openPage(pageHistory.findLast((page) => PAGE_TABS[page] === name) ?? firstPage);
  }

  return (
    <View
      role="tablist"
      aria-label="Main"
      className="flex-row border-t border-separator bg-surface"
      style={{ height: TAB_BAR_HEIGHT_PT + bottom, paddingBottom: bottom }}
    >
      {TABS.map(({ name, firstPage, icon }) => {
        const isSelected = name === currentTab;
        const color = isSelected ? 'accent' : 'textTertiary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            className="flex-1 items-center justify-center"
            onPress={() => handlePress(name, firstPage)}
          >
            <View className="h-7 justify-center">
              {icon === null ? (
                <TodayTabIcon color={color} />
              ) : (
                <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
              )}
            </View>
            <AppText
              variant="calendarCell"
              color={color}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
