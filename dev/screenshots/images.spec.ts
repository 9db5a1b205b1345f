import { chooseFiles, press, selectTab, simulate } from '../../test/e2e/preview';
import { captureScene } from './captureScene';

captureScene('images', 'camera=denied', async (page, capture) => {
  await press(page, 'Q2 roadmap review', 'Notes', 'Add image');
  await capture('image-source');
  await press(page, 'Take photo');
  await capture('camera-denied');
  await press(page, 'Not now');
  await capture('meeting-images');
  await press(page, 'Add image');
  await simulate(page, { slowWork: 'paused' });
  await chooseFiles(page, 'Choose from library', ['assets/icon.png', 'package.json']);
  await capture('image-progress');
  await simulate(page, { slowWork: 'running' });
  await capture('image-unreadable');
  await press(page, 'Image 1 of 2');
  await capture('image-viewer');
});

captureScene('missing images', 'photos=missing', async (page, capture) => {
  await selectTab(page, 'Notes');
  await press(page, 'Warehouse layout ideas');
  await capture('image-missing');
  await press(page, 'Image 1 of 2');
  await capture('image-viewer-missing');
});

captureScene('export', '', async (page, capture) => {
  await press(page, 'Q2 roadmap review', 'Share');
  await simulate(page, { storage: 'failReads' });
  await press(page, 'Export PDF');
  await capture('export-failed');
  await simulate(page, { storage: 'working', slowWork: 'paused' });
  await press(page, 'Retry');
  await capture('export-sections');
  await press(page, 'Share PDF');
  await capture('export-progress');
});
