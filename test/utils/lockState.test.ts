import { INITIAL_LOCK_STATE, type LockEvent, reduceLockState } from '@/utils/lockState';

function applyEvents(lockDelaySec: 0 | 60 | 300, ...events: LockEvent[]) {
  return events.reduce(reduceLockState, {
    ...INITIAL_LOCK_STATE,
    settings: { lockEnabled: true, lockDelaySec },
  });
}

test.each([
  [59_999, false],
  [60_000, true],
  [-1, true],
])('with a 1-minute delay, %i ms in the background locks: %s', (elapsedMs, expected) => {
  expect(
    applyEvents(60, { type: 'background', nowMs: 0 }, { type: 'active', nowMs: elapsedMs })
      .isLocked,
  ).toBe(expected);
});

test('time spent inactive does not count', () => {
  expect(
    applyEvents(0, { type: 'inactive', nowMs: 0 }, { type: 'active', nowMs: 600_000 }).isLocked,
  ).toBe(false);
});

test.each([
  [59_000, false],
  [61_000, true],
])('with no delay, %i ms behind a system screen locks: %s', (elapsedMs, expected) => {
  const state = applyEvents(
    0,
    { type: 'systemScreenOpened' },
    { type: 'background', nowMs: 0 },
    { type: 'systemScreenClosed' },
    { type: 'active', nowMs: elapsedMs },
  );

  expect(state.isLocked).toBe(expected);
});

test('a cancelled passcode screen does not prompt again on return', () => {
  const state = applyEvents(
    0,
    { type: 'lockRequested' },
    { type: 'promptOpened' },
    { type: 'background', nowMs: 0 },
    { type: 'promptFailed' },
    { type: 'active', nowMs: 1_000 },
  );

  expect(state).toMatchObject({ isLocked: true, prompt: 'failed' });
});
