import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createExportUri } from '@/attachments/temporaryFiles';
import { getDiaryRootUri, openDiary } from '@/storage/generations';

import { buildNote, buildPlanItem } from '../fixtures/records';
import {
  advanceTime,
  installApp,
  launchApp,
  readStoredColumn,
  readStoredRows,
  relaunchApp,
  renderApp,
  services,
} from '../support/app';
import { FIXTURE_BACKUP } from '../support/backups';
import {
  backgroundApp,
  pickBackupFile,
  submitBackupPasswords,
  submitRestorePassword,
} from '../support/flows';
import { getInput, press, queryControl } from '../support/interactions';

const DAY_MS = 86_400_000;

async function openSettings(settings = {}) {
  await launchApp({ notes: [buildNote(), buildNote()] }, { lockEnabled: false, ...settings });
  await press('Settings');
}

/** Holds key derivation, and so the progress screen, until the returned function is called. */
function delayKeyDerivation() {
  let resolveKey: (key: Uint8Array) => void;
  jest
    .spyOn(services.crypto, 'deriveKey')
    .mockReturnValueOnce(new Promise((resolve) => (resolveKey = resolve)));
  return async () => {
    resolveKey(new Uint8Array(32));
    await advanceTime();
  };
}

function listGenerations() {
  return services.fileSystem.listDirectory(getDiaryRootUri(services.fileSystem));
}

describe('Create backup', () => {
  beforeEach(() => openSettings());

  test.each([
    ['1234567', '1234567', 'Use at least 8 characters.'],
    ['12345678', '12345678 ', "The passwords don't match."],
  ])('refuses "%s" and "%s"', async (password, confirmation, expectedMessage) => {
    await submitBackupPasswords(password, confirmation);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(services.sharing.shareFile).not.toHaveBeenCalled();
  });

  test('can show the password', async () => {
    await press('Create backup');

    await press('Show password');

    expect(getInput('Password')).toHaveProp('secureTextEntry', false);
  });

  test('shares a file named after the date and time', async () => {
    await submitBackupPasswords();

    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.stringMatching(/\/dayfolio-backup-2027-03-10-1012\.json$/),
      'json',
    );
  });

  test.each([
    ['Close', 'No backup yet'],
    ['I saved it', 'Last created today'],
    ...(Platform.OS === 'android' ? [['Save to a folder', 'Last created today']] : []),
  ])('followed by %s shows "%s"', async (buttonName, expectedCaption) => {
    await submitBackupPasswords();

    await press(buttonName);

    expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
  });

  test('returns to the form on Cancel, without sharing', async () => {
    const finishKeyDerivation = delayKeyDerivation();
    await submitBackupPasswords();

    await press('Cancel');
    await finishKeyDerivation();

    expect(getInput('Password')).toBeOnTheScreen();
    expect(services.sharing.shareFile).not.toHaveBeenCalled();
  });

  test('says when there is too little free space', async () => {
    jest.spyOn(services.fileSystem, 'getFreeByteCount').mockResolvedValue(1_000);

    await submitBackupPasswords();

    expect(screen.getByText(/isn't enough free space/)).toBeOnTheScreen();
  });
});

describe('Restore backup', () => {
  test('previews the counts after a wrong password is retyped', async () => {
    await openSettings();
    await pickBackupFile(FIXTURE_BACKUP);
    await submitRestorePassword('incorrect');

    await submitRestorePassword();

    expect(screen.getByLabelText('Notes: 2 on this phone, 1 in the backup')).toBeOnTheScreen();
  });

  test.each([
    ['%PDF-1.7', /not a Dayfolio backup/],
    [FIXTURE_BACKUP.replace('"version":1', '"version":2'), /update the app/],
  ])('explains an unusable file (%#)', async (content, expectedMessage) => {
    await openSettings();

    await pickBackupFile(content);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('deletes the staging diary when the preview is closed', async () => {
    await openSettings();
    await pickBackupFile(FIXTURE_BACKUP);
    await submitRestorePassword();

    await press('Close');

    expect(await listGenerations()).toEqual(['diary-1']);
  });

  test('keeps the lock settings of the phone', async () => {
    await openSettings({ lockEnabled: true, lockDelaySec: 300 });
    await pickBackupFile(FIXTURE_BACKUP);
    await submitRestorePassword();

    await press('Replace my diary');

    expect(await readStoredRows('settings')).toMatchObject([
      { lockEnabled: true, lockDelaySec: 300 },
    ]);
  });

  test('replaces a database that fails to open, after authentication', async () => {
    await installApp({});
    await (await openDiary(services)).store.writeRows('DROP TABLE settings');
    await renderApp();

    await pickBackupFile(FIXTURE_BACKUP);
    await submitRestorePassword();
    await press('Replace my diary');

    expect(services.authentication.authenticate).toHaveBeenCalledTimes(1);
    expect(await readStoredColumn('notes', 'title')).toEqual(['Warehouse layout ideas']);
  });
});

describe('Delete all data', () => {
  beforeEach(async () => {
    await openSettings({ lockEnabled: true });
    await press('Delete all data');
  });

  test('states the counts', () => {
    expect(screen.getByText(/0 plans and memos, 2 notes and 0 images/)).toBeOnTheScreen();
  });

  test('deletes exported files', async () => {
    const exportUri = await createExportUri(services.fileSystem, 'minutes.pdf');
    await services.fileSystem.writeFile(exportUri, 'PDF');

    await press('Delete everything');

    expect(await services.fileSystem.getFileSize(exportUri)).toBeNull();
  });

  test('keeps the lock', async () => {
    await press('Delete everything');

    expect(await readStoredColumn('settings', 'lockEnabled')).toEqual([true]);
  });

  test('deletes the previous generation without a relaunch', async () => {
    await press('Delete everything');
    await advanceTime(1_000);

    expect(await listGenerations()).toEqual(['diary-2']);
  });
});

describe('the backup reminder', () => {
  beforeEach(async () => {
    await launchApp({ planItems: [buildPlanItem()] });
    await press('Send quote', 'checkbox');
  });

  test.each([
    [29, false],
    [30, true],
  ])('%i days after a change is showing: %s', async (dayCount, expected) => {
    await backgroundApp(dayCount * DAY_MS);

    expect(queryControl('Back up your diary') !== null).toBe(expected);
  });

  test('stays dismissed after a relaunch', async () => {
    await backgroundApp(30 * DAY_MS);

    await press('Dismiss reminder');
    await relaunchApp();

    expect(queryControl('Back up your diary')).toBeNull();
  });
});
