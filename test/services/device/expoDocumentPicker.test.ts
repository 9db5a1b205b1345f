import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { expoDocumentPicker } from '@/services/device/expoDocumentPicker';

import { fileMethods } from '../../fakes/mockExpoFileSystem';

jest.mock('expo-document-picker');
jest.mock('expo-file-system', () => jest.requireActual('../../fakes/mockExpoFileSystem'));

test('pickFile accepts a file of any name and type', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    assets: [{ uri: 'picked', name: 'backup (1)', mimeType: 'application/octet-stream' }],
  });

  expect(await expoDocumentPicker.pickFile()).toBe('picked');
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
});

test('pickFile resolves with null when cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await expoDocumentPicker.pickFile()).toBeNull();
});

test("importFile moves the temporary copy on iOS, and copies the user's document on Android", async () => {
  const [expectedMethod, otherMethod] =
    Platform.OS === 'ios'
      ? [fileMethods.move, fileMethods.copy]
      : [fileMethods.copy, fileMethods.move];

  await expoDocumentPicker.importFile('picked');

  expect(expectedMethod).toHaveBeenCalledWith(
    expect.objectContaining({ uri: expect.stringContaining('file:///cache/DocumentPicker/') }),
  );
  expect(otherMethod).not.toHaveBeenCalled();
});
