import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { isUnsaved } from '@/autosave/Draft';
import { useConfirmSaved } from '@/hooks/autosave/useConfirmSaved';
import { useSaveStatus } from '@/hooks/autosave/useDraft';

/**
 * Holds every way back, including the iOS swipe, until the screen's input is saved or discarded.
 * It is a component so that a change of save status does not re-render the screen.
 */
export function LeaveGuard(): null {
  const navigation = useNavigation();
  const confirmSaved = useConfirmSaved();
  const isConfirming = useRef(false);

  usePreventRemove(isUnsaved(useSaveStatus()), async ({ data }) => {
    // A second Back during a slow save would also close the screen below.
    if (isConfirming.current) return;
    isConfirming.current = true;
    const canLeave = await confirmSaved();
    isConfirming.current = false;
    if (canLeave) navigation.dispatch(data.action);
  });

  return null;
}
