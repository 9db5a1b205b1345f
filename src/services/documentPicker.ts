export type DocumentPickerService = {
  /** Resolves with null when cancelled. The URI is only good for `importFile`. */
  pickFile(): Promise<string | null>;
  /** Resolves with the URI of a temporary local copy. */
  importFile(pickedUri: string): Promise<string>;
};
