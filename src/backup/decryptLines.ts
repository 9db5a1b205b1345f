import { AUTH_TAG_BYTES, type CryptoService } from '@/services/crypto';
import type { FileReader } from '@/services/fileSystem';

import { decodeOrFail } from './BackupError';
import { deriveBackupKey } from './backupKey';
import { decodeBase64 } from './decodeBase64';
import { LineSplitter } from './LineSplitter';
import { createCheckpoint, type ProgressOptions } from './progress';
import type { LocatedEnvelope } from './readEnvelope';

const DEFAULT_CHUNK_BYTES = 256 * 1024;
/** Contains the tag even if every character of it is escaped. */
const LAST_CHUNK_BYTES = 256;

export type DecryptOptions = ProgressOptions & { password: string; chunkBytes?: number };

/** Some JSON tools write `/` as `\/` and `+` as `\u002B`. */
function unescapeJson(text: string): string {
  return text.includes('\\')
    ? text.replace(/\\(\/|u00[0-7][0-9a-fA-F])/g, (escape) => JSON.parse(`"${escape}"`))
    : text;
}

/** Returns the length of the whole base64 groups, before any escape that the chunk cuts short. */
function getDecodableLength(text: string): number {
  const length = text.length - (/\\.*/.exec(text.slice(-5))?.[0].length ?? 0);
  return length - (length % 4);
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

  async function readBase64(prefix: string, offset: number, length: number): Promise<string> {
    return unescapeJson(prefix + crypto.convertToText(await reader.read(offset, length), 'latin1'));
  }

  const lastChunkOffset = Math.max(startOffset, endOffset - LAST_CHUNK_BYTES);
  let pendingText = '';
  for (let offset = startOffset; offset < lastChunkOffset; offset += chunkBytes) {
    await checkpoint(offset / endOffset);
    const text = await readBase64(
      pendingText,
      offset,
      Math.min(chunkBytes, lastChunkOffset - offset),
    );
    const decodableLength = getDecodableLength(text);
    pendingText = text.slice(decodableLength);
    if (decodableLength === 0) continue;
    const plaintext = decipher.update(decodeBase64(crypto, text.slice(0, decodableLength)));
    await visitLines(splitter.splitChunk(plaintext, false));
  }

  const lastBytes = decodeBase64(
    crypto,
    await readBase64(pendingText, lastChunkOffset, endOffset - lastChunkOffset),
  );
  const lastPlaintext = decodeOrFail('authentication tag', () => {
    const plaintext = decipher.update(lastBytes.subarray(0, -AUTH_TAG_BYTES));
    decipher.finish(lastBytes.subarray(-AUTH_TAG_BYTES));
    return plaintext;
  });
  await visitLines(splitter.splitChunk(lastPlaintext, true));
  await checkpoint(1);
}
