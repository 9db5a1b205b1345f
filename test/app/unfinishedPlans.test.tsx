import { buildPlanItem } from '../fixtures/records';
import { advanceTime, delayCommits, launchApp, readStoredRows } from '../support/app';
import {
  AUTOSAVE_DELAY_MS,
  blurInput,
  listControlNames,
  openTab,
  press,
  queryControl,
  typeText,
} from '../support/interactions';

test.each([
  ['day', '2027-03-01', '2027-03-10', async () => {}],
  ['week', '2026-W53', '2027-W10', () => press('Week', 'tab')],
  ['month', '2026-12', '2027-03', () => openTab('Month')],
] as const)(
  'the current %s takes earlier unticked items in one tap',
  async (scope, earlierKey, currentKey, openPage) => {
    await launchApp({
      planItems: [
        buildPlanItem({ scope, periodKey: earlierKey, text: 'Unfinished' }),
        buildPlanItem({ scope, periodKey: earlierKey, text: 'Finished', done: true }),
        buildPlanItem({ scope, periodKey: currentKey, text: 'Current' }),
      ],
    });
    await openPage();

    await press('Move 1 unfinished item here');

    expect(listControlNames(/./, 'checkbox')).toEqual(['Current', 'Unfinished']);
  },
);

test('Undo returns moved items to their period and keeps text edited since', async () => {
  await launchApp({ planItems: [buildPlanItem({ periodKey: '2027-03-01' })] });
  await press('Move 1 unfinished item here');
  await typeText('Plan item 1', 'Edited');

  await press('Undo');

  expect(await readStoredRows('planItems')).toMatchObject([
    { periodKey: '2027-03-01', text: 'Edited' },
  ]);
});

test('a day other than today does not offer the move', async () => {
  await launchApp({ planItems: [buildPlanItem({ periodKey: '2027-03-01' })] });

  await press('Next day');

  expect(queryControl(/^Move/)).toBeNull();
});

test('a moved item appears although a blank row was removed during the move', async () => {
  await launchApp({ planItems: [buildPlanItem({ periodKey: '2027-03-01' })] });
  await press('Add to plan');
  const releaseCommits = delayCommits();
  await press('Move 1 unfinished item here');
  await blurInput('Plan item 1');

  await releaseCommits();
  await advanceTime(AUTOSAVE_DELAY_MS);

  expect(listControlNames(/./, 'checkbox')).toEqual(['Send quote']);
});
