import { getControl, getInput, press, selectTab } from '../../test/e2e/preview';
import { captureScene } from './captureScene';

captureScene('meeting lists', '', async (page, capture) => {
  await selectTab(page, 'Meetings');
  await page.getByRole('searchbox').fill('zebra');
  await capture('meetings-no-results');
  await selectTab(page, /^Open actions/);
  await getControl(page, 'Renew the support plan', 'checkbox').click();
  await capture('actions-undo');
});

captureScene('meeting editor', '', async (page, capture) => {
  await press(page, 'Q2 roadmap review');
  await capture('meeting-in-progress');
  await press(page, 'Add action');
  await getInput(page, 'Action 3').fill('Draft the pricing page');
  await getControl(page, 'Owner Mina', 'radio').click();
  await getControl(page, 'Due Tomorrow', 'radio').click();
  await capture('meeting-capture');
  await getInput(page, 'Action 3').blur();
  await selectTab(page, 'Done');
  await capture('meeting-done');
  await press(page, 'More', 'Delete meeting');
  await capture('meeting-delete');
  await press(page, 'Cancel', 'Back', 'Add meeting', 'Date and time');
  await capture('meeting-new');
});
