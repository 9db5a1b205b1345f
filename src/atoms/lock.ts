import { atom } from 'jotai';
import { atomWithReducer } from 'jotai/utils';

import { INITIAL_LOCK_STATE, reduceLockState } from '@/utils/lockState';

export const lockAtom = atomWithReducer(INITIAL_LOCK_STATE, reduceLockState);

export const lockSettingsAtom = atom((get) => get(lockAtom).settings);

/** True while the lock screen or the privacy cover is showing. */
export const isCoveredAtom = atom((get) => get(lockAtom).isLocked || !get(lockAtom).isActive);
