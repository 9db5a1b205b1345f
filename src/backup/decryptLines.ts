import { AUTH_TAG_BYTES, type CryptoService } from '@/services/crypto';
import type { FileReader } from '@/services/fileSystem';

import { decodeOrFail } from './BackupError';
import { deriveBackupKey } from './backupKey';
import { decodeBase64 } from './decodeBase64';
import { LineSplitter } from './LineSplitter';
import { createCheckpoint, type ProgressOptions } from './progress';
import type { LocatedEnvelope } from './readEnvelope';

const DEFAULT_CHUNK_BYTES = 256 * 1024;
/** Enough base64 to contain the tag, with its padding and a JSON escape that is cut short. */
const HELD_BACK_LENGTH = 32;

export type DecryptOptions = ProgressOptions & { password: string; chunkBytes?: number };

/** Some JSON tools write `/` as `\/` and `+` as `\u002B`. */
function unescapeJson(text: string): string {
  return text.includes('\\')
    ? text.replace(/\\(\/|u00[0-7][0-9a-fA-F])/g, (escape) => JSON.parse(`"${escape}"`))
    : text;
}

/**
 * Streams the plaintext lines to `visitLines`. They are not authenticated until this resolves, so
 * the caller must commit nothing before then.
 */
export async function decryptLines(
  crypto: CryptoService,
  reader: FileReader,
  { kdf, iv, startOffset, endOffset }: LocatedEnvelope,
  { password, chunkBytes = DEFAULT_CHUNK_BYTES, ...progressOptions }: DecryptOptions,
  visitLines: (lines: string[]) => Promise<void>,
): Promise<void> {
  const checkpoint = createCheckpoint(progressOptions);
  const key = await deriveBackupKey(crypto, password, kdf);
  const decipher = decodeOrFail('iv', () =>
    crypto.createDecipher(key, crypto.convertToBytes(iv, 'base64')),
  );
  const splitter = new LineSplitter(crypto);

  let heldBackText = '';
  for (let offset = startOffset; offset < endOffset; offset += chunkBytes) {
    await checkpoint(offset / endOffset);
    const chunk = await reader.read(offset, Math.min(chunkBytes, endOffset - offset));
    const text = unescapeJson(heldBackText + crypto.convertToText(chunk, 'latin1'));
    const readyLength = Math.max(0, text.length - (text.length % 4) - HELD_BACK_LENGTH);
    heldBackText = text.slice(readyLength);
    if (readyLength === 0) continue;
    await visitLines(
      splitter.splitChunk(decipher.update(decodeBase64(crypto, text.slice(0, readyLength))), false),
    );
  }

  const lastBytes = decodeBase64(crypto, heldBackText);
  const lastPlaintext = decodeOrFail('authentication tag', () => {
    const plaintext = decipher.update(lastBytes.subarray(0, -AUTH_TAG_BYTES));
    decipher.finish(lastBytes.subarray(-AUTH_TAG_BYTES));
    return plaintext;
  });
  await visitLines(splitter.splitChunk(lastPlaintext, true));
  await checkpoint(1);
}
