import type { LockSettings } from '@/lib/schemas/settings';

/** Applies while a picker, camera, share sheet or passcode screen has paused the app on Android. */
const SYSTEM_SCREEN_DELAY_MS = 60_000;

export type LockState = {
  settings: LockSettings;
  isActive: boolean;
  isLocked: boolean;
  /** `due` opens the unlock prompt as soon as the app is active. */
  prompt: 'none' | 'due' | 'open' | 'failed';
  systemScreenCount: number;
  background: { sinceMs: number; minDelayMs: number; wasPromptOpen: boolean } | null;
};

export type LockEvent =
  | { type: 'launched' | 'settingsChanged'; settings: LockSettings }
  | { type: 'active' | 'inactive' | 'background' | 'unlocked'; nowMs: number }
  | {
      type:
        | 'lockRequested'
        | 'promptOpened'
        | 'promptFailed'
        | 'systemScreenOpened'
        | 'systemScreenClosed';
    };

export const INITIAL_LOCK_STATE: LockState = {
  settings: { lockEnabled: false, lockDelaySec: 60 },
  isActive: true,
  isLocked: false,
  prompt: 'none',
  systemScreenCount: 0,
  background: null,
};

function enterBackground(state: LockState, nowMs: number): LockState {
  const background = state.background ?? {
    sinceMs: nowMs,
    minDelayMs: state.systemScreenCount > 0 ? SYSTEM_SCREEN_DELAY_MS : 0,
    wasPromptOpen: state.prompt === 'open',
  };
  return { ...state, isActive: false, background };
}

function enterForeground(state: LockState, nowMs: number): LockState {
  const { settings, background } = state;
  if (background === null) return { ...state, isActive: true };

  const elapsedMs = nowMs - background.sinceMs;
  const delayMs = Math.max(settings.lockDelaySec * 1_000, background.minDelayMs);
  const isLocked =
    state.isLocked || (settings.lockEnabled && (elapsedMs < 0 || elapsedMs >= delayMs));
  // Prompting again after the prompt's own passcode screen would loop.
  const isPromptDue = isLocked && !background.wasPromptOpen;
  return {
    ...state,
    isActive: true,
    isLocked,
    prompt: isPromptDue ? 'due' : state.prompt,
    background: null,
  };
}

export function reduceLockState(state: LockState, event: LockEvent): LockState {
  switch (event.type) {
    case 'launched': {
      const isLocked = event.settings.lockEnabled;
      return { ...state, settings: event.settings, isLocked, prompt: isLocked ? 'due' : 'none' };
    }
    case 'settingsChanged':
      return { ...state, settings: event.settings };
    case 'active':
      return enterForeground(state, event.nowMs);
    case 'inactive':
      return { ...state, isActive: false };
    case 'background':
      return enterBackground(state, event.nowMs);
    case 'lockRequested':
      // A prompt now would let Face ID undo the lock at once.
      return { ...state, isLocked: true, prompt: 'none' };
    case 'promptOpened':
      return { ...state, prompt: 'open' };
    case 'promptFailed':
      return { ...state, prompt: 'failed' };
    case 'unlocked': {
      const background = state.background && { ...state.background, sinceMs: event.nowMs };
      return { ...state, isLocked: false, prompt: 'none', background };
    }
    case 'systemScreenOpened':
      return { ...state, systemScreenCount: state.systemScreenCount + 1 };
    case 'systemScreenClosed':
      return { ...state, systemScreenCount: state.systemScreenCount - 1 };
  }
}
