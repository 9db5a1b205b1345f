import { useDiaryQuery } from '@/hooks/data/useDiaryQuery';
import type { Attachment, AttachmentOwner } from '@/lib/schemas/attachment';
import { listAttachments } from '@/storage/attachments';

export function useAttachments(owner: AttachmentOwner): Attachment[] | undefined {
  return useDiaryQuery(['attachments', owner], (executor) => listAttachments(executor, owner));
}
