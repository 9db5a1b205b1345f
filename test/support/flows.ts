import { joinUri } from '@/utils/uris';

import { writeModuleCopy } from '../fakes/nodeFileSystem';
import { services, setAppStatus } from './app';
import { PASSWORD } from './backups';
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

export function readSharedFile() {
  return services.fileSystem.readText(services.sharing.shareFile.mock.lastCall[0]);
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
