import type { AppStateService } from './appState';
import type { DatabaseService } from './database';
import type { DateTimePickerService } from './dateTimePicker';
import type { FileSystemService } from './fileSystem';
import type { ImageService } from './images';
import type { PdfService } from './pdf';
import type { SharingService } from './sharing';

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export type Services = {
  appState: AppStateService;
  database: DatabaseService;
  dateTimePicker: DateTimePickerService;
  fileSystem: FileSystemService;
  images: ImageService;
  pdf: PdfService;
  sharing: SharingService;
};
