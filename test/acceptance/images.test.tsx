import { encodeFakeImage } from '../fakes/fakeImages';
import { buildMeeting } from '../fixtures/records';
import { launchApp, readStoredRows, services } from '../support/app';
import { addImages } from '../support/flows';
import { listAttachmentFiles } from '../support/images';
import { press } from '../support/interactions';

describe('a 12 MP photo attached to a meeting', () => {
  const photo = encodeFakeImage(4_032, 3_024);

  beforeEach(async () => {
    await launchApp({ meetings: [buildMeeting()] });
    await press('Roadmap review');
    await addImages(photo);
  });

  test('is stored at 2,048 px and smaller than the original', async () => {
    const [attachment] = await readStoredRows('attachments');

    expect(attachment).toMatchObject({ width: 2_048, height: 1_536 });
    expect(attachment.bytes).toBeLessThan(photo.length);
    expect(await listAttachmentFiles(services)).toEqual([attachment.fileName]);
  });

  test('leaves the attachments directory when it is deleted in the viewer', async () => {
    await press('Image 1 of 1');

    await press('Delete');
    await press('Delete image');

    expect(await listAttachmentFiles(services)).toEqual([]);
  });
});
