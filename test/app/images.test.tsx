import { screen } from '@testing-library/react-native';

import { createExportUri } from '@/attachments/temporaryFiles';
import { logWarning } from '@/utils/log';

import { failWrites } from '../fakes/interceptedSqlEngine';
import { buildAttachment, buildNote, TODAY } from '../fixtures/records';
import {
  advanceTime,
  installApp,
  launchApp,
  readStoredRows,
  relaunchApp,
  renderApp,
  services,
} from '../support/app';
import { addImages, startPickingImage, writePickerCopies } from '../support/flows';
import { listAttachmentFiles, SMALL_IMAGE, writeAttachmentFile } from '../support/images';
import { getControl, listControlNames, openTab, press } from '../support/interactions';

const CLEANUP_DELAY_MS = 1_000;

function launchWithDayImages(imageCount: number) {
  return launchApp({ attachments: Array.from({ length: imageCount }, () => buildAttachment()) });
}

test('a small image is not enlarged', async () => {
  await launchApp();

  await addImages(SMALL_IMAGE);

  expect(await readStoredRows('attachments')).toMatchObject([
    { ownerId: TODAY, width: 800, height: 600 },
  ]);
});

test('an unreadable image is reported and the others attach', async () => {
  await launchApp();

  await addImages(SMALL_IMAGE, 'not an image', SMALL_IMAGE);

  expect(screen.getByText("2 images added. 1 image couldn't be read.")).toBeOnTheScreen();
  expect(listControlNames(/^Image \d/)).toEqual(['Image 1 of 2', 'Image 2 of 2']);
});

test('a picker that ignores its limit cannot take an owner past 20 images', async () => {
  await launchWithDayImages(19);

  await addImages(SMALL_IMAGE, SMALL_IMAGE);

  expect(services.images.pickFromLibrary).toHaveBeenCalledWith(1);
  expect(await readStoredRows('attachments')).toHaveLength(20);
});

test('a full owner gets an explanation in place of the picker', async () => {
  await launchWithDayImages(20);

  await press('Add image');

  expect(screen.getByText('This day has 20 images')).toBeOnTheScreen();
});

test('a new note with only a photo is kept', async () => {
  await launchApp();
  await openTab('Notes');
  await press('Add note');
  await addImages(SMALL_IMAGE);

  await press('Back');

  expect(getControl('Untitled note, 1 image')).toBeOnTheScreen();
});

test('a new note that is left while its photo is loading still receives it', async () => {
  await launchApp();
  await openTab('Notes');
  await press('Add note');
  const finishPicking = await startPickingImage();
  await press('Back');

  await finishPicking();

  expect(getControl('Untitled note, 1 image')).toBeOnTheScreen();
});

test('Retry attaches a photo whose row could not be written', async () => {
  await launchApp();
  services.interceptSql.mockImplementation(failWrites);
  await addImages(SMALL_IMAGE);
  services.interceptSql.mockReset();

  await press('Retry');

  expect(listControlNames(/^Image \d/)).toEqual(['Image 1 of 1']);
});

test('a denied camera permission links to the system settings', async () => {
  await launchApp();
  services.images.requestCameraPermission.mockResolvedValue(false);
  await press('Add image');
  await press('Take photo');

  await press('Open phone settings');

  expect(services.images.openPermissionSettings).toHaveBeenCalled();
  expect(services.images.takePhoto).not.toHaveBeenCalled();
});

test('a missing file shows the placeholder', async () => {
  await launchWithDayImages(1);

  expect(screen.getByText('Missing')).toBeOnTheScreen();
});

test('a rejected file name is logged as missing and shows the placeholder', async () => {
  await launchApp({ attachments: [buildAttachment({ fileName: '../committed' })] });

  expect(screen.getByText('Missing')).toBeOnTheScreen();
  expect(logWarning).toHaveBeenCalledWith(expect.stringContaining('attachment is missing'));
});

test('deleting the last image in the viewer shows the one before it', async () => {
  await launchWithDayImages(3);
  await press('Image 2 of 3');
  await press('Next image');

  await press('Delete');
  await press('Delete image');

  expect(getControl('2 of 2', 'heading')).toBeOnTheScreen();
});

test('deleting a note deletes its image files', async () => {
  await launchApp({ notes: [buildNote({ date: TODAY })] });
  await press('Warehouse ideas');
  await addImages(SMALL_IMAGE);

  await press('Delete note');
  await press('Delete note');

  expect(await listAttachmentFiles(services)).toEqual([]);
});

describe('a launch', () => {
  test('deletes orphan files and keeps attached ones', async () => {
    const attachment = buildAttachment();
    await installApp({ attachments: [attachment] });
    await writeAttachmentFile(services, attachment);
    await writeAttachmentFile(services, buildAttachment());

    await renderApp();
    await advanceTime(CLEANUP_DELAY_MS);

    expect(await listAttachmentFiles(services)).toEqual([attachment.fileName]);
  });

  test('deletes leftover picker copies', async () => {
    await installApp();
    const [copyUri] = await writePickerCopies(SMALL_IMAGE);

    await renderApp();
    await advanceTime(CLEANUP_DELAY_MS);

    expect(await services.fileSystem.getFileSize(copyUri)).toBeNull();
  });

  test.each([
    [5, 3],
    [61, null],
  ])(
    '%i minutes after an export leaves its file with the size %s',
    async (minuteCount, expectedSize) => {
      await installApp();
      const exportUri = await createExportUri(services.fileSystem, 'minutes.pdf');
      await services.fileSystem.writeFile(exportUri, 'PDF');
      jest.setSystemTime(Date.now() + minuteCount * 60_000);

      await renderApp();
      await advanceTime(CLEANUP_DELAY_MS);

      expect(await services.fileSystem.getFileSize(exportUri)).toBe(expectedSize);
    },
  );

  test('attaches the photo of a camera during which the app was destroyed', async () => {
    await launchApp();
    services.images.takePhoto.mockReturnValueOnce(new Promise(() => {}));
    await press('Add image');
    await press('Take photo');
    services.images.getPendingUris.mockResolvedValueOnce(await writePickerCopies(SMALL_IMAGE));

    await relaunchApp();
    await advanceTime(CLEANUP_DELAY_MS);

    expect(getControl('Image 1 of 1')).toBeOnTheScreen();
  });
});
