import { press, selectTab } from '../../test/e2e/preview';
import { captureScene } from './captureScene';

captureScene('200% text', 'fontScale=2', async (page, capture) => {
  await capture('large-text-day');
  await press(page, 'Budget review');
  await capture('large-text-schedule');
  await press(page, 'Close', 'Q2 roadmap review');
  await capture('large-text-meeting');
  await press(page, 'More', 'Delete meeting');
  await capture('large-text-sheet');
  await press(page, 'Cancel', 'Back');
  for (const tabName of ['Month', 'Year', 'Plan', 'Index', 'Meetings', 'Notes']) {
    await selectTab(page, tabName);
    await capture(`large-text-${tabName.toLowerCase()}`);
  }
  await press(page, 'Warehouse layout ideas');
  await capture('large-text-note');
  await press(page, 'Back', 'Settings');
  await capture('large-text-settings');
});
