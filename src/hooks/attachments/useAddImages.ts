import { useSetAtom } from 'jotai';

import { toastAtom } from '@/atoms/feedback';
import { attachImage, type AttachOutcome } from '@/attachments/attachImage';
import { savePickerOwner } from '@/attachments/pendingImages';
import { useDiaryWrite } from '@/hooks/data/useDiaryWrite';
import { useProgressSheet } from '@/hooks/sheets/useProgressSheet';
import { useActionSheet, useNotice } from '@/hooks/sheets/useSheet';
import { MAX_IMAGE_COUNT } from '@/lib/limits';
import type { AttachmentOwner } from '@/lib/schemas/attachment';
import { useDiary } from '@/providers/DiaryProvider';
import { useServices } from '@/providers/ServicesProvider';
import type { Change } from '@/storage/changes';
import { formatCount } from '@/utils/text';

import { useAttachments } from './useAttachments';
import { useImagePicker } from './useImagePicker';

const SOURCE_OPTIONS = [
  { value: 'camera', label: 'Take photo', icon: 'camera-outline' },
  { value: 'library', label: 'Choose from library', icon: 'images-outline' },
] as const;

const OUTCOME_PHRASES: Record<AttachOutcome, string> = {
  attached: 'added',
  unreadable: "couldn't be read",
  rejected: `didn't fit within the limit of ${MAX_IMAGE_COUNT}`,
};

/** "2 images added. 1 image couldn't be read." */
function describeOutcomes(outcomes: AttachOutcome[]): string {
  const sentences = Object.entries(OUTCOME_PHRASES).flatMap(([outcome, phrase]) => {
    const imageCount = outcomes.filter((other) => other === outcome).length;
    return imageCount > 0 ? `${formatCount(imageCount, 'image')} ${phrase}.` : [];
  });
  return sentences.join(' ');
}

/** Returns the handler of +Image. `ensureOwner` stores a new meeting or note first. */
export function useAddImages(owner: AttachmentOwner, ensureOwner?: Change): () => Promise<void> {
  const services = useServices();
  const diary = useDiary();
  const runWrite = useDiaryWrite();
  const runWithProgress = useProgressSheet();
  const showActionSheet = useActionSheet();
  const showNotice = useNotice();
  const pickImages = useImagePicker();
  const setToast = useSetAtom(toastAtom);
  const remainingCount = MAX_IMAGE_COUNT - (useAttachments(owner)?.length ?? 0);

  function attachImages(sourceUris: string[]): Promise<void> {
    // Declared outside the write, so that Retry continues with the image that failed.
    const outcomes: AttachOutcome[] = [];
    return runWrite(() =>
      runWithProgress(async (reportProgress) => {
        for (const sourceUri of sourceUris.slice(outcomes.length)) {
          reportProgress(
            `Adding image ${outcomes.length + 1} of ${sourceUris.length}`,
            outcomes.length / sourceUris.length,
          );
          outcomes.push(await attachImage(services, diary, owner, sourceUri));
        }
        setToast({ message: describeOutcomes(outcomes) });
      }),
    );
  }

  return async () => {
    if (remainingCount <= 0) {
      return showNotice(
        `This ${owner.ownerType} has ${MAX_IMAGE_COUNT} images`,
        "That's the limit. Delete one to add another.",
      );
    }
    const source = await showActionSheet({ title: 'Add image', options: [...SOURCE_OPTIONS] });
    if (source === null) return;

    await runWrite(async (commit) => {
      if (ensureOwner) await commit(ensureOwner);
      await savePickerOwner(services.fileSystem, diary, owner);
      const sourceUris = await pickImages(source, remainingCount);
      if (sourceUris.length > 0) await attachImages(sourceUris);
    });
  };
}
