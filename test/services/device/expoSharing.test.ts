import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { expoSharing } from '@/services/device/expoSharing';

import { Directory, fileMethods } from '../../fakes/mockExpoFileSystem';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('../../fakes/mockExpoFileSystem'));

test('shareFile passes the MIME type and the UTI', async () => {
  await expoSharing.shareFile('file:///minutes.pdf', 'pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///minutes.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

if (Platform.OS === 'ios') {
  test('shareText resolves although the share sheet never reports back', async () => {
    jest.spyOn(Share, 'share').mockReturnValueOnce(new Promise(() => {}));

    await expoSharing.shareText('Subject', 'Minutes');

    expect(Share.share).toHaveBeenCalledWith({ message: 'Minutes' }, { subject: 'Subject' });
  });

  test('saveToFolder is not offered', () => {
    expect(expoSharing.saveToFolder).toBeNull();
  });
} else {
  test('shareText stays pending while the chooser starts', async () => {
    jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'sharedAction' });
    const onResolve = jest.fn();

    expoSharing.shareText('Subject', 'Minutes').then(onResolve);
    await jest.advanceTimersByTimeAsync(500);

    expect(onResolve).not.toHaveBeenCalled();
  });

  test('saveToFolder copies the file into the picked directory', async () => {
    Directory.pickDirectoryAsync.mockResolvedValueOnce({ uri: 'content://documents' });

    expect(await expoSharing.saveToFolder('file:///backup.json')).toBe(true);
    expect(fileMethods.copy).toHaveBeenCalledWith({ uri: 'content://documents' });
  });

  test('saveToFolder resolves with false when the picker is cancelled', async () => {
    Directory.pickDirectoryAsync.mockRejectedValueOnce(
      Object.assign(new Error('cancelled'), { code: 'ERR_PICKER_CANCELLED' }),
    );

    expect(await expoSharing.saveToFolder('file:///backup.json')).toBe(false);
  });

  test('saveToFolder rejects when the copy fails', async () => {
    fileMethods.copy.mockRejectedValueOnce(new Error('duplicate name'));

    await expect(expoSharing.saveToFolder('file:///backup.json')).rejects.toThrow('duplicate name');
  });
}
