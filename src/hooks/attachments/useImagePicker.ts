import { useSystemScreen } from '@/hooks/lock/useSystemScreen';
import { useActionSheet, useNotice } from '@/hooks/sheets/useSheet';
import { useServices } from '@/providers/ServicesProvider';
import { logWarning } from '@/utils/log';

export type ImageSource = 'camera' | 'library';

/** Returns a function that resolves with the picked URIs, and explains a refusal or a failure. */
export function useImagePicker(): (source: ImageSource, maxCount: number) => Promise<string[]> {
  const { images } = useServices();
  const runSystemScreen = useSystemScreen();
  const showActionSheet = useActionSheet();
  const showNotice = useNotice();

  async function takePhoto(): Promise<string[]> {
    if (await runSystemScreen(() => images.requestCameraPermission()))
      return runSystemScreen(() => images.takePhoto());

    const choice = await showActionSheet({
      title: 'Camera access is off',
      message:
        'Dayfolio needs the camera to photograph a whiteboard or a document. Photos stay on this phone.',
      options: [{ value: 'settings', label: 'Open phone settings', icon: 'settings-outline' }],
      cancelLabel: 'Not now',
    });
    if (choice !== null) await images.openPermissionSettings();
    return [];
  }

  return async (source, maxCount) => {
    try {
      return await (source === 'camera'
        ? takePhoto()
        : runSystemScreen(() => images.pickFromLibrary(maxCount)));
    } catch (error) {
      logWarning(`image picker failed for source ${source}`, error);
      await showNotice(
        "Couldn't get the image",
        'Nothing was added. Try again, or choose another image.',
      );
      return [];
    }
  };
}
