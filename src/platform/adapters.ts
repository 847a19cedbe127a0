import type { AxiosRequestConfig } from 'axios';
import type { ComponentType } from 'react';

import type { Connectivity } from './connectivity';
import type { DatePickerProps } from './datePicker';
import type { DocumentPicker } from './documentPicker';
import type { FileSystem } from './fileSystem';
import type { FileTransfer } from './fileTransfer';
import type { KeyValueStorage } from './keyValueStorage';
import type { LocationProvider } from './location';
import type { MapAdapter } from './map';
import type { PhotoAdapters } from './photos';
import type { QrScanner } from './qrScanner';
import type { Sharing } from './sharing';
import type { SqlConnection } from './sqlConnection';

export interface Clock {
  getCurrentTime(): Date;
}

export interface Cryptography {
  createUuid(): string;
  /** Returns the digest in lower-case hexadecimal. */
  computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
}

export interface AppLifecycle {
  /** Calls `listener` when the app enters or leaves the foreground. Returns the unsubscriber. */
  watchForeground(listener: (isInForeground: boolean) => void): () => void;
}

/** What the services need from the device. */
export interface DeviceAdapters {
  apiUrl: string;
  httpAdapter: AxiosRequestConfig['adapter'];
  openSqlConnection: (databaseName: string) => Promise<SqlConnection>;
  secureStorage: KeyValueStorage;
  deviceStorage: KeyValueStorage;
  fileSystem: FileSystem;
  fileTransfer: FileTransfer;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  clock: Clock;
  cryptography: Cryptography;
  location: LocationProvider;
  photos: PhotoAdapters;
  documentPicker: DocumentPicker;
  sharing: Sharing;
}

/** The native views that the screens need. */
export interface ViewAdapters {
  DatePicker: ComponentType<DatePickerProps>;
  qrScanner: QrScanner;
  map: MapAdapter;
}
