import { useStore } from 'jotai';
import { useEffect } from 'react';

import { clockAtom, selectedDateAtom, todayAtom } from '@/atoms/dates';
import { useDraftRegistry } from '@/providers/DiaryProvider';
import { useServices } from '@/providers/ServicesProvider';
import { getWallClock } from '@/utils/clock';

const MINUTE_MS = 60_000;

/** Keeps `clockAtom` current. A page that showed today follows it, unless it is being edited. */
export function useClockUpdates(): void {
  const { appState } = useServices();
  const registry = useDraftRegistry();
  const atomStore = useStore();

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout>;

    function updateClock(): void {
      const wasShowingToday = atomStore.get(selectedDateAtom) === atomStore.get(todayAtom);
      const clock = getWallClock();
      atomStore.set(clockAtom, clock);
      if (wasShowingToday && !registry.isEditing()) atomStore.set(selectedDateAtom, clock.date);

      clearTimeout(timeoutId);
      timeoutId = setTimeout(updateClock, MINUTE_MS - (Date.now() % MINUTE_MS));
    }

    updateClock();
    const unsubscribe = appState.subscribe((status) => {
      if (status === 'active') updateClock();
    });
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [appState, registry, atomStore]);
}
