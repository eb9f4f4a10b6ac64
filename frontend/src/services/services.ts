import type { ComponentType } from 'react';

import type { DeviceLocale } from '../domain/settings';
import type { Archiver } from './archiver';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { CloudMirror } from './cloudMirror';
import type { DatePickerProps } from './datePicker';
import type { DocumentPicker } from './documentPicker';
import type { FileImageProps } from './fileImage';
import type { FileStore } from './fileStore';
import type { FileTransfer } from './fileTransfer';
import type { Haptics } from './haptics';
import type { HomeWidget } from './homeWidget';
import type { ImageDecoder } from './imageDecoder';
import type { KeepAwake } from './keepAwake';
import type { LinkSource } from './linkSource';
import type { NetworkMonitor } from './networkMonitor';
import type { Notifier } from './notifier';
import type { PdfViewerProps } from './pdfViewer';
import type { PhotoSource } from './photoSource';
import type { Printer } from './printer';
import type { QrScanner } from './qrScanner';
import type { SecretStore } from './secretStore';
import type { Sharer } from './sharer';
import type { SpeechRecognizer } from './speechRecognizer';
import type { SqlConnection } from './sqlConnection';
import type { SystemSearch } from './systemSearch';

/** Every device capability that the app uses. The entry point passes one of these to `App`. */
export interface Services {
  openConnection: () => Promise<SqlConnection>;
  clock: Clock;
  /** Returns a random UUID. */
  generateId: () => string;
  locale: DeviceLocale;
  haptics: Haptics;
  /** Opens this app's page in the system settings, where a denied permission can be granted. */
  openSystemSettings: () => Promise<void>;
  DatePicker: ComponentType<DatePickerProps>;

  fileStore: FileStore;
  sharer: Sharer;
  imageDecoder: ImageDecoder;
  photoSource: PhotoSource;
  FileImage: ComponentType<FileImageProps>;

  printer: Printer;
  PdfViewer: ComponentType<PdfViewerProps>;
  qrScanner: QrScanner;

  documentPicker: DocumentPicker;
  archiver: Archiver;

  billing: Billing;
  keepAwake: KeepAwake;
  speechRecognizer: SpeechRecognizer;

  notifier: Notifier;
  /** The `fendertag://` URLs that widgets and other apps open. */
  appLinks: LinkSource;

  homeWidget: HomeWidget;
  systemSearch: SystemSearch;
  /** Taps on the items of `systemSearch`. */
  systemSearchLinks: LinkSource;

  /** Null when the build has no sync server. */
  syncBaseUrl: string | null;
  /** Null on every platform but iOS. */
  cloudMirror: CloudMirror | null;
  secretStore: SecretStore;
  fileTransfer: FileTransfer;
  networkMonitor: NetworkMonitor;
  /** Returns cryptographically secure random bytes. */
  generateRandomBytes: (byteCount: number) => Uint8Array;
}
