import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileReader, FileSystemService, FileWriter } from '@/services/fileSystem';

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function openReader(uri: string): Promise<FileReader> {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    byteCount: file.size,
    read: async (offset, length) => {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: async () => handle.close(),
  };
}

async function openWriter(uri: string): Promise<FileWriter> {
  const file = new File(uri);
  // On iOS, open requires an existing file.
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    append: async (bytes) => handle.writeBytes(bytes),
    close: async () => handle.close(),
  };
}

export function createExpoFileSystem(): FileSystemService {
  return {
    documentDirectoryUri: Paths.document.uri,
    cacheDirectoryUri: Paths.cache.uri,
    getFileSize: async (uri) => {
      const file = new File(uri);
      return file.exists ? file.size : null;
    },
    getFreeByteCount: async () => Paths.availableDiskSpace,
    listDirectory: async (uri) => {
      const directory = new Directory(uri);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    createDirectory: async (uri) =>
      new Directory(uri).create({ intermediates: true, idempotent: true }),
    deleteDirectory: async (uri) => deleteIfPresent(new Directory(uri)),
    deleteFile: async (uri) => deleteIfPresent(new File(uri)),
    moveFile: async (sourceUri, destinationUri) =>
      new File(sourceUri).move(new File(destinationUri)),
    readText: async (uri) => new File(uri).text(),
    readBase64: async (uri) => new File(uri).base64(),
    writeFile: async (uri, content) => {
      const file = new File(uri);
      file.create({ overwrite: true });
      file.write(content);
    },
    openReader,
    openWriter,
  };
}
