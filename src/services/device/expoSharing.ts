import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { SharingService } from '@/services/sharing';

const FILE_TYPE_OPTIONS = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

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
  shareText: async (subject, message) => {
    // Android reads the subject from `title`, and iOS from the options.
    await Share.share({ title: subject, message }, { subject });
  },
  saveToFolder: Platform.OS === 'android' ? saveToFolder : null,
};
