import { generateId } from '@/utils/ids';

import type { BrowserFileSystem } from './browserFileSystem';

/** Stores `content` where the Expo module named `moduleName` would leave a temporary file. */
export async function saveModuleCopy(
  fileSystem: BrowserFileSystem,
  moduleName: string,
  content: BlobPart,
): Promise<string> {
  const uri = `${fileSystem.cacheDirectoryUri}/${moduleName}/${generateId()}`;
  await fileSystem.putFile(uri, [content]);
  return uri;
}

export function chooseFiles(options: { accept: string; multiple: boolean }): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

export function downloadFile(fileName: string, content: Blob): void {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(content),
    download: fileName,
  }).click();
}
