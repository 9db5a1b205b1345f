import type { AppStateService } from './appState';
import type { AuthenticationService } from './authentication';
import type { CryptoService } from './crypto';
import type { DatabaseService } from './database';
import type { DateTimePickerService } from './dateTimePicker';
import type { DocumentPickerService } from './documentPicker';
import type { FileSystemService } from './fileSystem';
import type { ImageService } from './images';
import type { PdfService } from './pdf';
import type { PrivacyService } from './privacy';
import type { SharingService } from './sharing';

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export type Services = {
  appState: AppStateService;
  authentication: AuthenticationService;
  crypto: CryptoService;
  database: DatabaseService;
  dateTimePicker: DateTimePickerService;
  documentPicker: DocumentPickerService;
  fileSystem: FileSystemService;
  images: ImageService;
  pdf: PdfService;
  privacy: PrivacyService;
  sharing: SharingService;
};
