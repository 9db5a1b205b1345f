import { buildMeeting, buildPlanItem } from '../fixtures/records';
import { buildMondaySeries } from '../fixtures/series';
import { launchApp, readStoredColumn, readStoredRows, services } from '../support/app';
import { PASSWORD } from '../support/backups';
import {
  doubleTap,
  getControl,
  listControlNames,
  openTab,
  pickValue,
  press,
  typeText,
} from '../support/interactions';

describe('a double tap', () => {
  beforeEach(() =>
    launchApp({
      meetings: [buildMeeting({ phase: 'done' })],
      planItems: [buildPlanItem({ periodKey: '2027-03-01' })],
    }),
  );

  test.each([
    ['Add schedule', 'Close'],
    ['Add meeting', 'Back'],
    ['Add image', 'Cancel'],
    ['Roadmap review', 'Back'],
    ['Search', 'Back'],
    ['Settings', 'Back'],
  ])('on %s opens one screen or sheet', async (buttonName, closeButtonName) => {
    await doubleTap(buttonName);

    await press(closeButtonName);

    expect(getControl('Next day')).toBeOnTheScreen();
  });

  test('on Add note opens one editor', async () => {
    await openTab('Notes');

    await doubleTap('Add note');
    await press('Back');

    expect(getControl('Notes', 'heading')).toBeOnTheScreen();
  });

  test('on Save stores one schedule without an error', async () => {
    await press('Add schedule');
    await typeText('Title', 'Audit');

    await doubleTap('Save');

    expect(listControlNames(/^(Audit|Retry)/)).toEqual([expect.stringMatching(/^Audit/)]);
  });

  test('on Add to plan adds one row', async () => {
    await doubleTap('Add to plan');

    expect(listControlNames(/./, 'checkbox')).toHaveLength(1);
  });

  test('on Move unfinished items can still be undone', async () => {
    await doubleTap(/^Move 1/);

    await press('Undo');

    expect(await readStoredColumn('planItems', 'periodKey')).toEqual(['2027-03-01']);
  });

  test('on Follow-up meeting creates one meeting', async () => {
    await press('Roadmap review');

    await doubleTap('Follow-up meeting');

    expect(await readStoredRows('meetings')).toHaveLength(2);
  });

  test('on Back closes one screen', async () => {
    await press('Roadmap review');
    await press('Follow-up meeting');

    await doubleTap('Back');

    expect(getControl('Follow-up meeting')).toBeOnTheScreen();
  });

  test('on Restore backup opens one picker', async () => {
    services.documentPicker.pickFile.mockReturnValue(new Promise(() => {}));
    await press('Settings');

    await doubleTap('Restore backup');

    expect(services.documentPicker.pickFile).toHaveBeenCalledTimes(1);
  });

  test('on Create backup opens one share sheet', async () => {
    services.sharing.shareFile.mockReturnValue(new Promise(() => {}));
    await press('Settings');
    await press('Create backup');
    await typeText('Password', PASSWORD);
    await typeText('Password again', PASSWORD);

    await doubleTap('Create backup');

    expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
  });
});

test('a double tap on Extend adds one year', async () => {
  await launchApp(buildMondaySeries('meetings'));
  await pickValue(/go to date$/, '2027-03-29');
  await press('Team sync');

  await doubleTap('Extend');

  expect(await readStoredColumn('recurrenceRules', 'endDate')).toEqual(['2028-04-04']);
});
