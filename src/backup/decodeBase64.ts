import type { CryptoService } from '@/services/crypto';

import { BackupError, decodeOrFail } from './BackupError';

/** Validates by the decoded length, because the native decoder skips invalid characters. */
export function decodeBase64(crypto: CryptoService, text: string): Uint8Array {
  const bytes = decodeOrFail('base64', () => crypto.convertToBytes(text, 'base64'));
  const paddingLength = text.slice(-2).replace(/[^=]/g, '').length;
  const expectedLength = (text.length / 4) * 3 - paddingLength;
  if (bytes.length !== expectedLength)
    throw new BackupError(
      'damaged',
      `base64 must decode to ${expectedLength} bytes, received ${bytes.length}`,
    );
  return bytes;
}
