import {
  getControl,
  getInput,
  pickValue,
  press,
  selectTab,
  simulate,
} from '../../test/e2e/preview';
import { captureScene } from './captureScene';

captureScene('day', '', async (page, capture) => {
  await getInput(page, 'Plan item 2').fill('A plan item that is far too long. '.repeat(7));
  await capture('day-row-too-long');
  await press(page, 'Plan item 2 options');
  await capture('day-row-menu');
  await press(page, 'Cancel', 'Next day');
  await capture('day-unsaved');
});

captureScene('schedule editor', '', async (page, capture) => {
  await press(page, 'Budget review');
  await pickValue(page, 'End time', '09:00');
  await capture('schedule-invalid');
  await press(page, 'Start date');
  await capture('schedule-picker');
  await press(page, 'Cancel', 'Close', 'Discard changes', 'Add schedule');
  await getInput(page, 'Title').fill('Budget review Thu 2-3pm');
  await press(page, 'Repeat');
  await capture('schedule-repeat-sheet');
  await getControl(page, /second Wednesday/, 'radio').click();
  await capture('schedule-quick-entry');
});

captureScene('failed read', '', async (page, capture) => {
  await getControl(page, 'Budget review').waitFor();
  await simulate(page, { storage: 'failReads' });
  await selectTab(page, 'Notes');
  await capture('failed-read');
});

captureScene('failed launch', 'storage=failReads', (_page, capture) => capture('failed-launch'));
