import QuickCrypto from 'react-native-quick-crypto';

import { createCryptoService } from '@/services/crypto';

export const quickCrypto = createCryptoService({
  randomBytes: (byteCount) => QuickCrypto.randomBytes(byteCount),
  pbkdf2: QuickCrypto.pbkdf2,
  createCipheriv: QuickCrypto.createCipheriv,
  createDecipheriv: QuickCrypto.createDecipheriv,
  // These two are native. The library's Buffer converts UTF-8 in JavaScript.
  convertToBytes: (text, encoding) => new Uint8Array(QuickCrypto.stringToBuffer(text, encoding)),
  convertToText: ({ buffer, byteOffset, byteLength }, encoding) =>
    QuickCrypto.bufferToString(
      buffer as ArrayBuffer,
      encoding,
      byteOffset,
      byteOffset + byteLength,
    ),
});
