import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { failedWriteAtom, toastAtom } from '@/atoms/feedback';
import { ScreenErrorBoundary } from '@/components/feedback/ScreenErrorBoundary';
import { useClockUpdates } from '@/hooks/calendar/useClockUpdates';
import { useRefetchOnFocus } from '@/hooks/data/useDiaryQuery';
import { useLaunchCleanup } from '@/hooks/launch/useLaunchCleanup';
import type { StackParams } from '@/lib/routes';
import { useColors } from '@/providers/ThemeProvider';

import { CreateBackupModal } from '../modals/CreateBackupModal';
import { ImageViewerModal } from '../modals/ImageViewerModal';
import { RestoreBackupModal } from '../modals/RestoreBackupModal';
import { ScheduleModal } from '../modals/ScheduleModal';
import { MeetingPage } from '../pages/MeetingPage';
import { NotePage } from '../pages/NotePage';
import { SearchPage } from '../pages/SearchPage';
import { SettingsPage } from '../pages/SettingsPage';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

function useNavigationTheme(): Theme {
  const { background } = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background } };
}

export function RootNavigator(): ReactNode {
  const theme = useNavigationTheme();
  const setFailedWrite = useSetAtom(failedWriteAtom);
  const setToast = useSetAtom(toastAtom);
  const refetchOnFocus = useRefetchOnFocus();
  useClockUpdates();
  useLaunchCleanup();

  function handleStateChange(): void {
    refetchOnFocus();
    // Retry and Undo belong to the screen that offered them.
    setFailedWrite(null);
    setToast((toast) => (toast?.onUndo ? null : toast));
  }

  return (
    <NavigationContainer theme={theme} onStateChange={handleStateChange}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Meeting" component={MeetingPage} />
        <Stack.Screen name="Note" component={NotePage} />
        <Stack.Screen name="Search" component={SearchPage} />
        <Stack.Screen name="Settings" component={SettingsPage} />
        <Stack.Screen
          name="ImageViewer"
          component={ImageViewerModal}
          options={{ presentation: 'fullScreenModal', animation: 'fade' }}
        />
        <Stack.Group screenOptions={{ presentation: 'modal' }}>
          <Stack.Screen name="Schedule" component={ScheduleModal} />
          <Stack.Screen name="CreateBackup" component={CreateBackupModal} />
          <Stack.Screen name="RestoreBackup" component={RestoreBackupModal} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
