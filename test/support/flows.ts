import { joinUri } from '@/utils/uris';

import { writeModuleCopy } from '../fakes/nodeFileSystem';
import { advanceTime, services, setAppStatus } from './app';
import { PASSWORD } from './backups';
import { SMALL_IMAGE } from './images';
import { press, pressReturn, typeText } from './interactions';

export function writePickerCopies(...images: string[]) {
  return Promise.all(
    images.map((image) => writeModuleCopy(services.fileSystem, 'ImagePicker', image)),
  );
}

export async function addImages(...images: string[]) {
  services.images.pickFromLibrary.mockImplementationOnce(() => writePickerCopies(...images));
  await press('Add image');
  await press('Choose from library');
}

/** Opens the library picker, which returns one image when the returned function is called. */
export async function startPickingImage() {
  let resolvePicker: (uris: string[]) => void;
  services.images.pickFromLibrary.mockReturnValueOnce(
    new Promise((resolve) => (resolvePicker = resolve)),
  );
  await press('Add image');
  await press('Choose from library');
  return async () => {
    resolvePicker(await writePickerCopies(SMALL_IMAGE));
    await advanceTime();
  };
}

export function readSharedFile() {
  return services.sharing.shareFile.mock.results.at(-1).value;
}

/** Starts in Settings. */
export async function submitBackupPasswords(password = PASSWORD, confirmation = password) {
  await press('Create backup');
  await typeText('Password', password);
  await typeText('Password again', confirmation);
  await pressReturn('Password again');
}

/** Starts in Settings. The file has the kind of name that a download gets. */
export async function pickBackupFile(content: string) {
  const uri = joinUri(services.fileSystem.documentDirectoryUri, 'backup (1)');
  await services.fileSystem.writeFile(uri, content);
  services.documentPicker.pickFile.mockResolvedValueOnce(uri);
  await press('Restore backup');
}

export async function submitRestorePassword(password = PASSWORD) {
  await typeText('Password', password);
  await pressReturn('Password');
}

export async function backgroundApp(durationMs: number) {
  await setAppStatus('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppStatus('active');
}
