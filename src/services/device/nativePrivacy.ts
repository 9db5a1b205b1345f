import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { PrivacyService } from '@/services/privacy';
import { generateId } from '@/utils/ids';

import { excludeFromBackupAsync } from '../../../modules/backup-exclusion';

export const nativePrivacy: PrivacyService = {
  protectWindow: async () => {
    // A repeated key skips the native call, which would leave a recreated activity unprotected.
    if (Platform.OS === 'android') await preventScreenCaptureAsync(generateId());
  },
  excludeFromDeviceBackup: async (directoryUri) => {
    // On Android, allowBackup is false for the whole app.
    if (Platform.OS === 'ios') await excludeFromBackupAsync(directoryUri);
  },
};
