import { StatusBar } from 'expo-status-bar';
import { Provider as AtomProvider } from 'jotai';
import type { ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesProvider } from '@/providers/ServicesProvider';
import { ThemeProvider } from '@/providers/ThemeProvider';
import type { Services } from '@/services/services';

import { DiaryRoot } from './DiaryRoot';

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesProvider value={services}>
      <AtomProvider>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemeProvider>
              <StatusBar style="auto" />
              <DiaryRoot />
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </AtomProvider>
    </ServicesProvider>
  );
}
