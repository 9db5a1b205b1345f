import * as z from 'zod';

import { timestampSchema } from '@/lib/schemas/fields';
import { RECORD_TABLES } from '@/storage/tables';

export const FORMAT_NAME = 'work-diary-backup';
export const FORMAT_VERSION = 1;
/** Versions the rows of the plaintext, independently of database migrations. */
export const SCHEMA_VERSION = 1;

export const KDF_ITERATION_COUNT = 200_000;
export const SALT_BYTES = 16;
export const IV_BYTES = 12;

/** The most envelope that may precede, and that may follow, the ciphertext. */
export const MAX_ENVELOPE_BYTES = 8 * 1024;
/** In UTF-16 code units. The line of a photo is typically under one million. */
export const MAX_LINE_LENGTH = 32_000_000;

export const TABLE_ORDER = ['settings', ...RECORD_TABLES.map((table) => table.name), 'files'];

export const envelopeSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.literal(FORMAT_VERSION),
  createdAt: timestampSchema,
  kdf: z.object({ salt: z.base64().length(24), iterations: z.literal(KDF_ITERATION_COUNT) }),
  iv: z.base64().length(16),
});

export type Envelope = z.output<typeof envelopeSchema>;
