import { getControl, press } from '../../test/e2e/preview';
import { captureScene } from './captureScene';

captureScene('search', '', async (page, capture) => {
  await press(page, 'Search');
  await capture('search-start');
  await page.getByRole('searchbox').fill('launch');
  await capture('search');
  await page.getByRole('searchbox').fill('zebra');
  await capture('search-no-results');
  await press(page, 'Clear search');
  await getControl(page, 'Decisions', 'radio').click();
  await capture('decision-log');
  await press(page, 'Demos move to Fridays', 'Follow-up meeting');
  await capture('meeting-follow-up');
  await press(page, 'Date and time', 'More', 'Delete meeting');
  await capture('meeting-series-delete');
});
