import type { CryptoService } from '@/services/crypto';
import type { FileReader } from '@/services/fileSystem';

import { BackupError, decodeOrFail } from './BackupError';
import {
  type Envelope,
  envelopeSchema,
  FORMAT_NAME,
  FORMAT_VERSION,
  MAX_ENVELOPE_BYTES,
} from './format';

/** The ciphertext's base64 lies between the two byte offsets. */
export type LocatedEnvelope = Envelope & { startOffset: number; endOffset: number };

/** Works on unparsed text, so that a truncated or a newer backup is still recognized as one. */
function requireSupportedFormat(text: string): void {
  const isJsonObject = /^(\xEF\xBB\xBF)?\s*\{/.test(text);
  const format = /"format"\s*:\s*"([^"]*)"/.exec(text)?.[1];
  const isBackup = format === undefined ? text.includes('"ciphertext"') : format === FORMAT_NAME;
  if (!isJsonObject || !isBackup)
    throw new BackupError('notBackup', `format is not ${FORMAT_NAME}`);

  const version = Number(/"version"\s*:\s*([\d.]+)/.exec(text)?.[1]);
  if (version > FORMAT_VERSION)
    throw new BackupError(
      'newerVersion',
      `version must be at most ${FORMAT_VERSION}, received ${version}`,
    );
}

/** Reads the envelope from the two ends of the file, without touching the ciphertext between. */
export async function readEnvelope(
  crypto: CryptoService,
  reader: FileReader,
): Promise<LocatedEnvelope> {
  // Latin-1 maps each byte to one character, so string indexes are byte offsets.
  async function readWindow(offset: number): Promise<string> {
    const length = Math.min(MAX_ENVELOPE_BYTES, reader.byteCount - offset);
    return length > 0 ? crypto.convertToText(await reader.read(offset, length), 'latin1') : '';
  }

  const head = await readWindow(0);
  const tailOffset = Math.max(0, reader.byteCount - MAX_ENVELOPE_BYTES);
  const tail = await readWindow(tailOffset);
  requireSupportedFormat(tailOffset === 0 ? head : `${head}\n${tail}`);

  const opening = /"ciphertext"\s*:\s*"/.exec(head);
  const startOffset = opening ? opening.index + opening[0].length : Infinity;
  const closingIndex = tail.indexOf('"', startOffset - tailOffset);
  if (closingIndex === -1) {
    throw new BackupError(
      'damaged',
      `ciphertext must start and end within ${MAX_ENVELOPE_BYTES} bytes of the ends of the file`,
    );
  }

  const json = head.slice(head.indexOf('{'), startOffset) + tail.slice(closingIndex);
  const envelope = decodeOrFail('envelope', () => envelopeSchema.parse(JSON.parse(json)));
  return { ...envelope, startOffset, endOffset: tailOffset + closingIndex };
}
