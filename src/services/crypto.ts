export type TextEncoding = 'utf8' | 'base64' | 'latin1';

export type Cipher = {
  update(plaintext: Uint8Array): Uint8Array;
  /** Returns the authentication tag. */
  finish(): Uint8Array;
};

export type Decipher = {
  update(ciphertext: Uint8Array): Uint8Array;
  /** Throws unless `authTag` verifies. */
  finish(authTag: Uint8Array): void;
};

/** PBKDF2-SHA256, AES-256-GCM, and the native text codecs that keep up with them. */
export type CryptoService = {
  getRandomBytes(byteCount: number): Uint8Array;
  deriveKey(password: Uint8Array, salt: Uint8Array, iterationCount: number): Promise<Uint8Array>;
  createCipher(key: Uint8Array, iv: Uint8Array): Cipher;
  createDecipher(key: Uint8Array, iv: Uint8Array): Decipher;
  convertToBytes(text: string, encoding: TextEncoding): Uint8Array;
  convertToText(bytes: Uint8Array, encoding: TextEncoding): string;
};

const KEY_BYTES = 32;
export const AUTH_TAG_BYTES = 16;

type StreamCipher = { update(data: Uint8Array): Uint8Array; final(): unknown };

/** The part of Node's crypto API that the service needs. react-native-quick-crypto implements it. */
export type CryptoLibrary = Pick<CryptoService, 'convertToBytes' | 'convertToText'> & {
  randomBytes(byteCount: number): Uint8Array;
  pbkdf2(
    password: Uint8Array,
    salt: Uint8Array,
    iterationCount: number,
    keyBytes: number,
    digest: 'sha256',
    callback: (error: Error | null, key?: Uint8Array) => void,
  ): void;
  createCipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    iv: Uint8Array,
  ): StreamCipher & { getAuthTag(): Uint8Array };
  createDecipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    iv: Uint8Array,
  ): StreamCipher & { setAuthTag(authTag: Uint8Array): unknown };
};

export function createCryptoService(library: CryptoLibrary): CryptoService {
  return {
    convertToBytes: library.convertToBytes,
    convertToText: library.convertToText,
    getRandomBytes: library.randomBytes,
    deriveKey: (password, salt, iterationCount) =>
      new Promise((resolve, reject) => {
        library.pbkdf2(password, salt, iterationCount, KEY_BYTES, 'sha256', (error, key) =>
          key ? resolve(key) : reject(error),
        );
      }),
    createCipher: (key, iv) => {
      const cipher = library.createCipheriv('aes-256-gcm', key, iv);
      return {
        update: (plaintext) => cipher.update(plaintext),
        finish: () => {
          // GCM buffers nothing, so final returns no bytes.
          cipher.final();
          return cipher.getAuthTag();
        },
      };
    },
    createDecipher: (key, iv) => {
      const decipher = library.createDecipheriv('aes-256-gcm', key, iv);
      return {
        update: (ciphertext) => decipher.update(ciphertext),
        finish: (authTag) => {
          // setAuthTag also accepts shorter tags, which are easier to forge.
          if (authTag.length !== AUTH_TAG_BYTES)
            throw new RangeError(
              `authTag must be ${AUTH_TAG_BYTES} bytes, received ${authTag.length}`,
            );
          decipher.setAuthTag(authTag);
          decipher.final();
        },
      };
    },
  };
}
