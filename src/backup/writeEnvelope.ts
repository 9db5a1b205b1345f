import type { CryptoService } from '@/services/crypto';
import type { FileWriter } from '@/services/fileSystem';
import { concatBytes } from '@/utils/bytes';

import { deriveBackupKey } from './backupKey';
import {
  type Envelope,
  FORMAT_NAME,
  FORMAT_VERSION,
  IV_BYTES,
  KDF_ITERATION_COUNT,
  SALT_BYTES,
} from './format';

export type AppendPlaintext = (text: string) => Promise<void>;

/** Writes a backup file around the text that `writePlaintext` appends, encrypting it as it comes. */
export async function writeEnvelope(
  crypto: CryptoService,
  writer: FileWriter,
  { password, createdAt }: { password: string; createdAt: string },
  writePlaintext: (append: AppendPlaintext) => Promise<void>,
): Promise<void> {
  const iv = crypto.getRandomBytes(IV_BYTES);
  const envelope: Envelope = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAt,
    kdf: {
      salt: crypto.convertToText(crypto.getRandomBytes(SALT_BYTES), 'base64'),
      iterations: KDF_ITERATION_COUNT,
    },
    iv: crypto.convertToText(iv, 'base64'),
  };
  const cipher = crypto.createCipher(await deriveBackupKey(crypto, password, envelope.kdf), iv);

  function appendAscii(text: string): Promise<void> {
    return writer.append(crypto.convertToBytes(text, 'latin1'));
  }

  await appendAscii(`${JSON.stringify(envelope).slice(0, -1)},"ciphertext":"`);

  // Base64 encodes three bytes at a time, so up to two wait for the next piece.
  let pendingBytes: Uint8Array = new Uint8Array();
  await writePlaintext(async (text) => {
    const bytes = concatBytes(pendingBytes, cipher.update(crypto.convertToBytes(text, 'utf8')));
    const alignedLength = bytes.length - (bytes.length % 3);
    pendingBytes = bytes.subarray(alignedLength);
    await appendAscii(crypto.convertToText(bytes.subarray(0, alignedLength), 'base64'));
  });

  await appendAscii(
    `${crypto.convertToText(concatBytes(pendingBytes, cipher.finish()), 'base64')}"}`,
  );
}
