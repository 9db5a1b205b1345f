import type { AppStatus } from '@/services/appState';

export function createFakeAppState() {
  const listeners = new Set<(status: AppStatus) => void>();
  let currentStatus: AppStatus = 'active';

  return {
    getStatus: () => currentStatus,
    subscribe(listener: (status: AppStatus) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setStatus(status: AppStatus) {
      currentStatus = status;
      listeners.forEach((listener) => listener(status));
    },
  };
}
