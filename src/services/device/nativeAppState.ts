import { AppState, type AppStateStatus } from 'react-native';

import type { AppStateService, AppStatus } from '@/services/appState';

function convertStatus(status: AppStateStatus): AppStatus {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const nativeAppState: AppStateService = {
  getStatus: () => convertStatus(AppState.currentState),
  subscribe: (listener) => {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(convertStatus(status)),
    );
    return () => subscription.remove();
  },
};
