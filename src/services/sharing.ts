export type SharedFileType = 'pdf' | 'json';

/** The share sheet resolves in the same way whether the user shares or cancels. */
export type SharingService = {
  shareFile(uri: string, fileType: SharedFileType): Promise<void>;
  shareText(subject: string, text: string): Promise<void>;
  /** Asks for a folder and copies the file there; false if cancelled. Null where the share sheet can. */
  saveToFolder: ((uri: string) => Promise<boolean>) | null;
};
