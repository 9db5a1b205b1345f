import { screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { getDiaryRootUri } from '@/storage/generations';

import { buildMeeting } from '../fixtures/records';
import {
  advanceTime,
  installApp,
  launchApp,
  readStoredColumn,
  readStoredRows,
  renderApp,
  services,
  setAppStatus,
} from '../support/app';
import { backgroundApp, startPickingImage } from '../support/flows';
import {
  getControl,
  getInput,
  listControlNames,
  press,
  pressAndroidBack,
  setSwitch,
  typeText,
} from '../support/interactions';

const LOCKED_TEXT = 'Dayfolio is locked';

/** Launches with the lock on, and cancels its first prompt. */
async function launchLocked(lockDelaySec: 0 | 60 | 300 = 0) {
  await installApp({ meetings: [buildMeeting()] }, { lockEnabled: true, lockDelaySec });
  services.authentication.authenticate.mockResolvedValue(false);
  await renderApp();
}

/** Later prompts are still cancelled. */
async function unlockOnce() {
  services.authentication.authenticate.mockResolvedValueOnce(true);
  await press('Retry');
  services.authentication.authenticate.mockClear();
}

async function launchAndUnlock(lockDelaySec: 0 | 60 | 300 = 0) {
  await launchLocked(lockDelaySec);
  await unlockOnce();
}

test('a cold start renders no content before the unlock', async () => {
  await launchLocked();

  expect(screen.getByText(LOCKED_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText('Roadmap review', { includeHiddenElements: true })).toBeNull();
});

test('on return the cover becomes the lock screen without unmounting its overlay', async () => {
  await launchAndUnlock();
  await setAppStatus('background');
  const overlay = screen.UNSAFE_getByProps({ 'aria-modal': true });

  await setAppStatus('active');

  expect(within(overlay).getByText(LOCKED_TEXT)).toBeOnTheScreen();
});

test('a cancelled unlock stays locked after a short time in the background', async () => {
  await launchLocked(300);

  await backgroundApp(2_000);

  expect(screen.getByText(LOCKED_TEXT)).toBeOnTheScreen();
});

test('a return within the delay does not prompt', async () => {
  await launchAndUnlock(60);

  await backgroundApp(30_000);

  expect(getControl('Roadmap review')).toBeOnTheScreen();
});

test('an open sheet is hidden by the lock screen', async () => {
  await launchAndUnlock();
  await press('Add image');

  await backgroundApp(0);

  expect(listControlNames(/./)).toEqual(['Retry']);
});

test.each([
  ['success, then active', ['success', 'active']],
  ['active, then success', ['active', 'success']],
])('a prompt that ends with %s appears once and leaves the app open', async (_name, events) => {
  await launchAndUnlock();
  let resolvePrompt: (isSuccess: boolean) => void;
  services.authentication.authenticate.mockReturnValueOnce(
    new Promise((resolve) => (resolvePrompt = resolve)),
  );
  await backgroundApp(0);
  await setAppStatus(Platform.OS === 'ios' ? 'inactive' : 'background');

  for (const event of events) {
    if (event === 'success') resolvePrompt(true);
    await (event === 'success' ? advanceTime() : setAppStatus('active'));
  }

  expect(services.authentication.authenticate).toHaveBeenCalledTimes(1);
  expect(getControl('Roadmap review')).toBeOnTheScreen();
});

test('a removed passcode opens the diary, turns the lock off and says why', async () => {
  await launchLocked();
  services.authentication.getMethod.mockResolvedValue('none');

  await press('Retry');

  expect(screen.getByText(/no longer has a passcode/)).toBeOnTheScreen();
  expect(await readStoredColumn('settings', 'lockEnabled')).toEqual([false]);
});

test('an error from the passcode check keeps the diary locked', async () => {
  await launchLocked();
  services.authentication.getMethod.mockRejectedValue(new Error('not_available'));

  await press('Retry');

  expect(screen.getByText(LOCKED_TEXT)).toBeOnTheScreen();
});

test('a lock during the image picker keeps the text and attaches the photo once', async () => {
  await launchAndUnlock();
  await typeText('Day note', 'Draft');
  const finishPicking = await startPickingImage();

  await backgroundApp(90_000);
  await finishPicking();
  await unlockOnce();

  expect(getInput('Day note')).toHaveDisplayValue('Draft');
  expect(await readStoredRows('attachments')).toHaveLength(1);
});

describe('in Settings', () => {
  test('Lock now locks without a prompt', async () => {
    await launchAndUnlock(300);
    await press('Settings');

    await press('Lock now');

    expect(screen.getByText(LOCKED_TEXT)).toBeOnTheScreen();
    expect(services.authentication.authenticate).not.toHaveBeenCalled();
  });

  test('the toggle is disabled with an explanation when the phone has no passcode', async () => {
    await launchApp();
    services.authentication.getMethod.mockResolvedValue('none');

    await press('Settings');

    expect(getControl('Lock with passcode', 'switch')).toBeDisabled();
    expect(screen.getByText('Set a passcode on this phone to use the lock.')).toBeOnTheScreen();
  });

  test.each([
    ['turning the lock off', () => setSwitch('Lock with passcode', false)],
    ['changing the delay', () => press('Lock after').then(() => press('5 minutes', 'radio'))],
    ['Create backup', () => press('Create backup')],
    ['Restore backup', () => press('Restore backup')],
    ['Delete all data', () => press('Delete all data').then(() => press('Delete everything'))],
  ])('%s has no effect without authentication', async (_name, attemptAction) => {
    await launchAndUnlock();
    await press('Settings');

    await attemptAction();

    expect(getControl('Lock after')).toHaveAccessibleName('Lock after, Immediately');
    expect(services.documentPicker.pickFile).not.toHaveBeenCalled();
  });
});

test('a launch protects the window', async () => {
  await launchApp();

  expect(services.privacy.protectWindow).toHaveBeenCalledTimes(1);
});

test('a launch excludes the diary from device backups', async () => {
  await launchApp();

  expect(services.privacy.excludeFromDeviceBackup).toHaveBeenCalledWith(
    getDiaryRootUri(services.fileSystem),
  );
});

if (Platform.OS === 'ios') {
  test('the lock screen is in a full-window overlay, above native modals', async () => {
    await launchLocked();

    expect(
      within(screen.UNSAFE_getByType(FullWindowOverlay)).getByText(LOCKED_TEXT),
    ).toBeOnTheScreen();
  });
} else {
  test('the Back button does not reach an editor under the lock screen', async () => {
    await launchAndUnlock();
    await press('Roadmap review');
    await backgroundApp(0);

    await pressAndroidBack();
    await unlockOnce();

    expect(getInput('Title')).toHaveDisplayValue('Roadmap review');
  });
}
