import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DocumentPickerService } from '@/services/documentPicker';
import { generateId } from '@/utils/ids';

export const expoDocumentPicker: DocumentPickerService = {
  pickFile: async () => {
    // Mail and cloud apps label JSON inconsistently. The module's own copy blocks the main thread.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    return result.assets?.[0]?.uri ?? null;
  },
  importFile: async (pickedUri) => {
    const directory = new Directory(Paths.cache, 'DocumentPicker');
    directory.create({ idempotent: true });
    const localFile = new File(directory, generateId());
    // iOS hands over a temporary copy. Android hands over the user's own document.
    if (Platform.OS === 'ios') await new File(pickedUri).move(localFile);
    else await new File(pickedUri).copy(localFile);
    return localFile.uri;
  },
};
