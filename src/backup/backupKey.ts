import type { CryptoService } from '@/services/crypto';

import type { Envelope } from './format';

export function deriveBackupKey(
  crypto: CryptoService,
  password: string,
  { salt, iterations }: Envelope['kdf'],
): Promise<Uint8Array> {
  // Keyboards differ in whether they compose accented letters.
  const passwordBytes = crypto.convertToBytes(password.normalize('NFC'), 'utf8');
  return crypto.deriveKey(passwordBytes, crypto.convertToBytes(salt, 'base64'), iterations);
}
