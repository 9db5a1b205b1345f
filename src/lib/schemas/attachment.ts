import * as z from 'zod';

import { dateSchema, idSchema, timestampSchema } from './fields';

export const attachmentSchema = z
  .object({
    id: idSchema,
    ownerType: z.enum(['day', 'meeting', 'note']),
    /** The id of the meeting or note, or the date of the day. */
    ownerId: idSchema,
    /** Untrusted until `resolveAttachmentUri` accepts it. */
    fileName: z.string(),
    width: z.int().nonnegative(),
    height: z.int().nonnegative(),
    bytes: z.int().nonnegative(),
    createdAt: timestampSchema,
  })
  .refine(
    ({ ownerType, ownerId }) => ownerType !== 'day' || dateSchema.safeParse(ownerId).success,
    { path: ['ownerId'] },
  );

export type Attachment = z.output<typeof attachmentSchema>;
export type AttachmentOwner = Pick<Attachment, 'ownerType' | 'ownerId'>;
