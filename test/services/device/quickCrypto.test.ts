import { Buffer } from 'node:buffer';

import { quickCrypto } from '@/services/device/quickCrypto';

import { FIXTURE_BACKUP, restoreBackup } from '../../support/backups';
import { readDiaryState } from '../../support/diaryState';
import { createStorageServices } from '../../support/storage';

// The two codecs take and return an ArrayBuffer, unlike the rest of the library.
jest.mock('react-native-quick-crypto', () => {
  const { Buffer: NodeBuffer } = jest.requireActual('node:buffer');
  return {
    ...jest.requireActual('node:crypto'),
    stringToBuffer: (text, encoding) => new Uint8Array(NodeBuffer.from(text, encoding)).buffer,
    bufferToString: (buffer, encoding, start, end) =>
      NodeBuffer.from(buffer).toString(encoding, start, end),
  };
});

test('convertToText respects the offset and length of a view', () => {
  expect(quickCrypto.convertToText(Buffer.from('a회의z').subarray(1, 7), 'utf8')).toBe('회의');
});

test('a decipher rejects a shortened authentication tag', () => {
  const [key, iv] = [quickCrypto.getRandomBytes(32), quickCrypto.getRandomBytes(12)];
  const authTag = quickCrypto.createCipher(key, iv).finish();

  expect(() => quickCrypto.createDecipher(key, iv).finish(authTag.subarray(0, 12))).toThrow(
    'authTag must be 16 bytes',
  );
});

test('the service restores a backup from an independent encoder', async () => {
  const services = { ...createStorageServices(), crypto: quickCrypto };

  await restoreBackup(services, FIXTURE_BACKUP);

  expect((await readDiaryState(services)).records.meetings).toMatchObject([
    { notes: '다음주 예산회의\nÜbergabe "Café" ✅' },
  ]);
});
