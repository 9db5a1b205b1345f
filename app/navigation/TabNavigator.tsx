import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import { type ReactNode, useEffect } from 'react';

import { pageHistoryAtom } from '@/atoms/pageHistory';
import { ScreenErrorBoundary } from '@/components/feedback/ScreenErrorBoundary';
import { useAndroidBack } from '@/hooks/navigation/useAndroidBack';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';
import type { TabParams } from '@/lib/routes';

import { MeetingsTab } from '../tabs/MeetingsTab';
import { MonthTab } from '../tabs/MonthTab';
import { NotesTab } from '../tabs/NotesTab';
import { TodayTab } from '../tabs/TodayTab';
import { YearTab } from '../tabs/YearTab';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  const isFocused = useIsFocused();
  const { openPreviousPage } = useDiaryNavigation();
  const setPageHistory = useSetAtom(pageHistoryAtom);

  // A restore remounts the navigator, which then starts on the Day page again.
  useEffect(() => () => setPageHistory(['day']), [setPageHistory]);

  // The navigator's own history knows tabs, but not their segments or unsaved text.
  useAndroidBack(isFocused, openPreviousPage);

  return (
    <Tabs.Navigator
      initialRouteName="Today"
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      tabBar={({ state }) => <TabBar currentTab={state.routeNames[state.index]} />}
    >
      <Tabs.Screen name="Year" component={YearTab} />
      <Tabs.Screen name="Month" component={MonthTab} />
      <Tabs.Screen name="Today" component={TodayTab} initialParams={{ page: 'day' }} />
      <Tabs.Screen name="Meetings" component={MeetingsTab} />
      <Tabs.Screen name="Notes" component={NotesTab} />
    </Tabs.Navigator>
  );
}
