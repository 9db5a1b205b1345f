import { getInput, press, selectTab, simulate } from '../../test/e2e/preview';
import { captureScene } from './captureScene';

captureScene('notes', '', async (page, capture) => {
  await selectTab(page, 'Notes');
  await page.getByRole('searchbox').fill('zebra');
  await capture('notes-no-results');
  await press(page, 'Clear search', 'Warehouse layout ideas');
  await capture('note');
  await simulate(page, { storage: 'failWrites' });
  await getInput(page, 'Note').pressSequentially('Ideas. ');
  await page.getByRole('alert').waitFor();
  await capture('note-failed-save');
});
