import { chooseFiles, getControl, getInput, press, simulate } from '../../test/e2e/preview';
import { captureScene } from './captureScene';

const BACKUP_PATH = 'test/fixtures/backup-v1.json';

captureScene('settings and lock', '', async (page, capture) => {
  await press(page, 'Settings');
  await getControl(page, 'Lock with Face ID', 'switch').click();
  await capture('settings');
  await press(page, 'Delete all data');
  await capture('delete-all');
  await press(page, 'Cancel');
  await page.evaluate(() => window.simulator.setAppStatus('inactive'));
  await capture('covered');
  await page.evaluate(() => window.simulator.setAppStatus('active'));
  await simulate(page, { authentication: 'cancelled' });
  await press(page, 'Lock now', 'Unlock');
  await capture('locked');
  await simulate(page, { authentication: 'noPasscode' });
  await press(page, 'Retry');
  await capture('lock-passcode-removed');
});

captureScene('create backup', '', async (page, capture) => {
  await press(page, 'Settings', 'Create backup');
  await getInput(page, 'Password').fill('short');
  await press(page, 'Create backup');
  await capture('backup-invalid');
  await getInput(page, 'Password').fill('diary2025');
  await getInput(page, 'Password again').fill('diary2025');
  await simulate(page, { slowWork: 'paused' });
  await press(page, 'Create backup');
  await capture('backup-progress');
  await simulate(page, { slowWork: 'running' });
  await getControl(page, 'I saved it').waitFor();
  await capture('backup-ready');
});

captureScene('restore backup', '', async (page, capture) => {
  await press(page, 'Settings');
  await chooseFiles(page, 'Restore backup', 'package.json');
  await capture('restore-not-a-backup');
  await press(page, 'OK');
  await chooseFiles(page, 'Restore backup', BACKUP_PATH);
  await getInput(page, 'Password').pressSequentially('incorrect\n');
  await page.getByRole('alert').waitFor();
  await capture('restore-wrong-password');
  await getInput(page, 'Password').fill('diary2025');
  await press(page, 'Continue');
  await getControl(page, 'Replace my diary').waitFor();
  await capture('restore-preview');
  await press(page, 'Replace my diary');
  await capture('restored');
});

captureScene('backup reminder', '', async (page, capture) => {
  await getControl(page, 'Draft the hiring plan', 'checkbox').click();
  await page.getByText('Saved').waitFor();
  await page.clock.setSystemTime(new Date('2027-04-12T09:00:00Z'));
  await page.evaluate(() => window.simulator.setAppStatus('active'));
  await getControl(page, 'Dismiss reminder').waitFor();
  await capture('backup-reminder');
});
