import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { SharingService } from '@/services/sharing';
import { logWarning } from '@/utils/log';

const FILE_TYPE_OPTIONS = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

const CHOOSER_START_TIMEOUT_MS = 1_000;

async function shareText(subject: string, message: string): Promise<void> {
  if (Platform.OS === 'ios') {
    // It never settles if the user picks an app and then cancels, so it is not awaited.
    Share.share({ message }, { subject }).catch(() => logWarning('Share.share failed'));
    return;
  }
  await Share.share({ title: subject, message });
  // That resolves before the chooser pauses the app, which the lock must know to expect.
  await new Promise<void>((resolve) => setTimeout(resolve, CHOOSER_START_TIMEOUT_MS));
}

async function saveToFolder(uri: string): Promise<boolean> {
  try {
    await new File(uri).copy(await Directory.pickDirectoryAsync());
    return true;
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED')
      return false;
    throw error;
  }
}

export const expoSharing: SharingService = {
  shareFile: (uri, fileType) => shareAsync(uri, FILE_TYPE_OPTIONS[fileType]),
  shareText,
  saveToFolder: Platform.OS === 'android' ? saveToFolder : null,
};
