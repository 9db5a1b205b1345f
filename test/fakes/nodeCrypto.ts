import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, pbkdf2Sync, randomBytes } from 'node:crypto';

import { createCryptoService } from '@/services/crypto';

/** The failure tests restore one backup hundreds of times. */
const derivedKeys = new Map<string, Uint8Array>();

export const nodeCrypto = createCryptoService({
  randomBytes,
  createCipheriv,
  createDecipheriv,
  // Synchronous, so that it completes under fake timers.
  pbkdf2(password, salt, iterationCount, keyBytes, digest, callback) {
    const cacheKey = [password.join(), salt.join(), iterationCount].join('/');
    if (!derivedKeys.has(cacheKey))
      derivedKeys.set(cacheKey, pbkdf2Sync(password, salt, iterationCount, keyBytes, digest));
    callback(null, derivedKeys.get(cacheKey));
  },
  convertToBytes: (text, encoding) => Buffer.from(text, encoding),
  convertToText: (bytes, encoding) =>
    Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength).toString(encoding),
});
