import type { FileSystemService } from '@/services/fileSystem';

const CACHE_KEY_PREFIX = '/files?uri=';

export type BrowserFileSystem = FileSystemService & {
  files: ReadonlyMap<string, Blob>;
  getFile(uri: string): Blob;
  putFile(uri: string, parts: BlobPart[]): Promise<void>;
};

/** Files in a map. With `isPersistent`, the Cache API keeps a copy across reloads. */
export async function createBrowserFileSystem(
  diaryName: string,
  isPersistent: boolean,
): Promise<BrowserFileSystem> {
  const files = new Map<string, Blob>();
  const cache = isPersistent ? await caches.open(`dayfolio-${diaryName}`) : null;

  for (const request of (await cache?.keys()) ?? []) {
    const blob = await (await cache?.match(request))?.blob();
    if (blob) files.set(new URL(request.url).searchParams.get('uri') ?? '', blob);
  }

  function getFile(uri: string): Blob {
    const file = files.get(uri);
    if (!file) throw new Error(`no file at ${uri}`);
    return file;
  }

  async function putFile(uri: string, parts: BlobPart[]): Promise<void> {
    files.set(uri, new Blob(parts));
    await cache?.put(CACHE_KEY_PREFIX + encodeURIComponent(uri), new Response(getFile(uri)));
  }

  async function deleteFile(uri: string): Promise<void> {
    files.delete(uri);
    await cache?.delete(CACHE_KEY_PREFIX + encodeURIComponent(uri));
  }

  function listUris(directoryUri: string): string[] {
    return [...files.keys()].filter((uri) => uri.startsWith(`${directoryUri}/`));
  }

  return {
    documentDirectoryUri: `file:///${diaryName}`,
    cacheDirectoryUri: `file:///${diaryName}-cache`,
    files,
    getFile,
    putFile,
    deleteFile,
    getFileSize: async (uri) => files.get(uri)?.size ?? null,
    getFreeByteCount: async () => (await navigator.storage.estimate()).quota ?? 0,
    listDirectory: async (directoryUri) => {
      const names = listUris(directoryUri).flatMap((uri) =>
        uri.slice(directoryUri.length + 1).split('/', 1),
      );
      return [...new Set(names)].map(decodeURIComponent);
    },
    // A directory exists as the common prefix of its files.
    createDirectory: async () => {},
    deleteDirectory: async (uri) => void (await Promise.all(listUris(uri).map(deleteFile))),
    moveFile: async (sourceUri, destinationUri) => {
      await putFile(destinationUri, [getFile(sourceUri)]);
      await deleteFile(sourceUri);
    },
    readText: async (uri) => getFile(uri).text(),
    readBase64: async (uri) => (await getFile(uri).bytes()).toBase64(),
    writeFile: (uri, content) => putFile(uri, [content as BlobPart]),
    openReader: async (uri) => ({
      byteCount: getFile(uri).size,
      read: (offset, length) =>
        getFile(uri)
          .slice(offset, offset + length)
          .bytes(),
      close: async () => {},
    }),
    openWriter: async (uri) => {
      const parts: Blob[] = [];
      return {
        append: async (bytes) => void parts.push(new Blob([bytes as BlobPart])),
        close: () => putFile(uri, parts),
      };
    },
  };
}
