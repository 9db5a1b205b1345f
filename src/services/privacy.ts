export type PrivacyService = {
  /** Blanks the app-switcher preview where the system takes it before the cover can render. */
  protectWindow(): Promise<void>;
  /** Keeps an existing directory out of iCloud and Google device backups. */
  excludeFromDeviceBackup(directoryUri: string): Promise<void>;
};
