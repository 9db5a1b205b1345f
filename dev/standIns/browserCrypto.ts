import { ctr, gcm } from '@noble/ciphers/aes.js';
import { concatBytes, equalBytes } from '@noble/ciphers/utils.js';

import { AUTH_TAG_BYTES, type CryptoService } from '@/services/crypto';

import { waitForSimulatedWork } from '../simulator';

const BLOCK_BYTES = 16;
const FIRST_DATA_COUNTER = 2;

type GcmStream = { update(input: Uint8Array): Uint8Array; computeTag(): Uint8Array };

/** WebCrypto cannot stream. This applies GCM's counter mode per chunk and computes the tag at the end. */
function createGcmStream(
  key: Uint8Array,
  iv: Uint8Array,
  direction: 'encrypt' | 'decrypt',
): GcmStream {
  const plaintextChunks: Uint8Array[] = [];
  let offset = 0;

  return {
    update: (input) => {
      const counter = concatBytes(iv, new Uint8Array(4));
      new DataView(counter.buffer).setUint32(
        iv.length,
        FIRST_DATA_COUNTER + Math.floor(offset / BLOCK_BYTES),
      );
      const padding = new Uint8Array(offset % BLOCK_BYTES);
      const output = ctr(key, counter)
        .encrypt(concatBytes(padding, input))
        .subarray(padding.length);
      plaintextChunks.push(direction === 'encrypt' ? input : output);
      offset += input.length;
      return output;
    },
    computeTag: () =>
      gcm(key, iv)
        .encrypt(concatBytes(...plaintextChunks))
        .subarray(-AUTH_TAG_BYTES),
  };
}

export const browserCrypto: CryptoService = {
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  deriveKey: async (password, salt, iterations) => {
    await waitForSimulatedWork();
    const passwordKey = await crypto.subtle.importKey('raw', password.slice(), 'PBKDF2', false, [
      'deriveBits',
    ]);
    return new Uint8Array(
      await crypto.subtle.deriveBits(
        { name: 'PBKDF2', hash: 'SHA-256', salt: salt.slice(), iterations },
        passwordKey,
        256,
      ),
    );
  },
  createCipher: (key, iv) => {
    const { update, computeTag } = createGcmStream(key, iv, 'encrypt');
    return { update, finish: computeTag };
  },
  createDecipher: (key, iv) => {
    const { update, computeTag } = createGcmStream(key, iv, 'decrypt');
    return {
      update,
      finish: (authTag) => {
        if (!equalBytes(authTag, computeTag())) throw new Error('authTag does not verify');
      },
    };
  },
  // Latin-1 is only ever written as ASCII, which UTF-8 encodes identically.
  convertToBytes: (text, encoding) =>
    encoding === 'base64' ? Uint8Array.fromBase64(text) : new TextEncoder().encode(text),
  convertToText: (bytes, encoding) =>
    encoding === 'base64'
      ? bytes.toBase64()
      : new TextDecoder(encoding, { ignoreBOM: true }).decode(bytes),
};
