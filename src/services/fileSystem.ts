export type FileReader = {
  byteCount: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
};

export type FileWriter = {
  append(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
};

/** Every location is a percent-encoded `file://` URI; build them with `joinUri`. */
export type FileSystemService = {
  documentDirectoryUri: string;
  cacheDirectoryUri: string;
  /** Returns null for a missing file. */
  getFileSize(uri: string): Promise<number | null>;
  /** Advisory: a write can still fail. */
  getFreeByteCount(): Promise<number>;
  /** Returns decoded entry names, and none for a missing directory. */
  listDirectory(uri: string): Promise<string[]>;
  /** Creates missing parents. An existing directory is not an error. */
  createDirectory(uri: string): Promise<void>;
  /** Deletes recursively. A missing directory is not an error. */
  deleteDirectory(uri: string): Promise<void>;
  /** A missing file is not an error. */
  deleteFile(uri: string): Promise<void>;
  /** Rejects if `destinationUri` exists. */
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  readText(uri: string): Promise<string>;
  readBase64(uri: string): Promise<string>;
  /** Creates or replaces the file. Not atomic. */
  writeFile(uri: string, content: string | Uint8Array): Promise<void>;
  openReader(uri: string): Promise<FileReader>;
  /** Creates or replaces the file. */
  openWriter(uri: string): Promise<FileWriter>;
};

const FULL_DISK_FREE_BYTE_COUNT = 20_000_000;

/** Tells whether a failed write is explained by a lack of space. */
export async function isDiskFull(fileSystem: FileSystemService): Promise<boolean> {
  return (await fileSystem.getFreeByteCount()) < FULL_DISK_FREE_BYTE_COUNT;
}
