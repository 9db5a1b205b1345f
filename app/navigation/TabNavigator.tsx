import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useAtom } from 'jotai';
import { type ReactNode, useEffect } from 'react';

import { pageHistoryAtom } from '@/atoms/pageHistory';
import { ScreenErrorBoundary } from '@/components/feedback/ScreenErrorBoundary';
import { useAndroidBack } from '@/hooks/navigation/useAndroidBack';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';
import type { TabParams } from '@/lib/routes';

import { MeetingsTab } from '../tabs/MeetingsTab';
import { NotesTab } from '../tabs/NotesTab';
import { TodayTab } from '../tabs/TodayTab';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  const isFocused = useIsFocused();
  const { openPreviousPage } = useDiaryNavigation();
  const [pageHistory, setPageHistory] = useAtom(pageHistoryAtom);

  // A restore remounts the navigator, which then starts on the Day page again.
  useEffect(() => () => setPageHistory(['day']), [setPageHistory]);

  // The navigator's own history knows tabs, but not their segments or unsaved text.
  useAndroidBack(isFocused && pageHistory.length > 1, openPreviousPage);

  return (
    <Tabs.Navigator
      initialRouteName="Today"
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      tabBar={({ state }) => <TabBar currentTab={state.routeNames[state.index]} />}
    >
      <Tabs.Screen name="Today" component={TodayTab} initialParams={{ page: 'day' }} />
      <Tabs.Screen name="Meetings" component={MeetingsTab} />
      <Tabs.Screen name="Notes" component={NotesTab} />
    </Tabs.Navigator>
  );
}
