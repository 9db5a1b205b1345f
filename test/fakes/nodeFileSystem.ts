import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileSystemService } from '@/services/fileSystem';
import { generateId } from '@/utils/ids';
import { joinUri } from '@/utils/uris';

function createTemporaryDirectory() {
  return fs.mkdtempSync(path.join(process.env.TEST_FILES_DIRECTORY ?? os.tmpdir(), 'dayfolio-'));
}

/**
 * Real files under `rootDirectory`. The calls are synchronous, as most are on the phone,
 * so they also complete under fake timers.
 */
export function createNodeFileSystem(
  rootDirectory = createTemporaryDirectory(),
): FileSystemService {
  function createRootChild(name: string) {
    const directory = path.join(rootDirectory, name);
    fs.mkdirSync(directory, { recursive: true });
    return `${pathToFileURL(directory).href}/`;
  }

  return {
    documentDirectoryUri: createRootChild('documents'),
    cacheDirectoryUri: createRootChild('cache'),
    async getFileSize(uri) {
      const stats = fs.statSync(fileURLToPath(uri), { throwIfNoEntry: false });
      return stats?.isFile() ? stats.size : null;
    },
    async getFreeByteCount() {
      const stats = fs.statfsSync(rootDirectory);
      return stats.bavail * stats.bsize;
    },
    async listDirectory(uri) {
      return fs.existsSync(fileURLToPath(uri)) ? [...fs.readdirSync(fileURLToPath(uri))] : [];
    },
    async createDirectory(uri) {
      fs.mkdirSync(fileURLToPath(uri), { recursive: true });
    },
    deleteDirectory: async (uri) => fs.rmSync(fileURLToPath(uri), { recursive: true, force: true }),
    deleteFile: async (uri) => fs.rmSync(fileURLToPath(uri), { force: true }),
    async moveFile(sourceUri, destinationUri) {
      if (fs.existsSync(fileURLToPath(destinationUri)))
        throw new Error(`destinationUri exists: ${destinationUri}`);
      fs.renameSync(fileURLToPath(sourceUri), fileURLToPath(destinationUri));
    },
    readText: async (uri) => fs.readFileSync(fileURLToPath(uri), 'utf8'),
    readBase64: async (uri) => fs.readFileSync(fileURLToPath(uri), 'base64'),
    writeFile: async (uri, content) => fs.writeFileSync(fileURLToPath(uri), content),
    async openReader(uri) {
      const descriptor = fs.openSync(fileURLToPath(uri), 'r');
      return {
        byteCount: fs.fstatSync(descriptor).size,
        async read(offset, length) {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
        },
        close: async () => fs.closeSync(descriptor),
      };
    },
    async openWriter(uri) {
      const descriptor = fs.openSync(fileURLToPath(uri), 'w');
      return {
        append: async (bytes) => fs.writeFileSync(descriptor, bytes),
        close: async () => fs.closeSync(descriptor),
      };
    },
  };
}

/** Writes a temporary file where the Expo module named `moduleName` would leave one. */
export async function writeModuleCopy(
  fileSystem: FileSystemService,
  moduleName: string,
  content: string | Uint8Array,
) {
  const directoryUri = joinUri(fileSystem.cacheDirectoryUri, moduleName);
  const uri = joinUri(directoryUri, generateId());
  await fileSystem.createDirectory(directoryUri);
  await fileSystem.writeFile(uri, content);
  return uri;
}
