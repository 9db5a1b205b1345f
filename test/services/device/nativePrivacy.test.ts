import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { nativePrivacy } from '@/services/device/nativePrivacy';

import { excludeFromBackupAsync } from '../../../modules/backup-exclusion';

jest.mock('expo-screen-capture');
jest.mock('../../../modules/backup-exclusion');

test('protectWindow sets the secure flag on Android only, with a new key each time', async () => {
  await nativePrivacy.protectWindow();
  await nativePrivacy.protectWindow();

  const keys = new Set(jest.mocked(preventScreenCaptureAsync).mock.calls.flat());
  expect(keys.size).toBe(Platform.OS === 'android' ? 2 : 0);
});

test('excludeFromDeviceBackup calls the local module on iOS only', async () => {
  await nativePrivacy.excludeFromDeviceBackup('file:///dayfolio');

  expect(jest.mocked(excludeFromBackupAsync).mock.calls).toEqual(
    Platform.OS === 'ios' ? [['file:///dayfolio']] : [],
  );
});
