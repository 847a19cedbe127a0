// The browser preview's entry. It reuses the native adapters whose libraries run in a browser.
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../../src/App';
import { parseApiUrl } from '../../src/core/apiUrl';
import type { DeviceAdapters, ViewAdapters } from '../../src/platform/adapters';
import { createConnectivity } from '../../src/platform/native/connectivity';
import { cryptography } from '../../src/platform/native/cryptography';
import { documentPicker } from '../../src/platform/native/documentPicker';
import { lifecycle } from '../../src/platform/native/lifecycle';
import { openSqlConnection } from '../../src/platform/native/sqlConnection';
import { startFileWorker } from './standIns/blobStore';
import { DatePicker } from './standIns/DatePicker';
import { fileSystem } from './standIns/fileSystem';
import { fileTransfer } from './standIns/fileTransfer';
import { keyValueStorage } from './standIns/keyValueStorage';
import { location } from './standIns/location';
import { map } from './standIns/map';
import { photos } from './standIns/photos';
import { qrScanner } from './standIns/qrScanner';
import { sharing } from './standIns/sharing';
import { completeTextInputState } from './standIns/textInputState';

// The browser tests store the address of their temporary server.
const apiUrl = parseApiUrl(localStorage.getItem('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL, {
  allowsHttp: true,
});

const device: DeviceAdapters = {
  apiUrl,
  httpAdapter: 'xhr',
  clock: { getCurrentTime: () => new Date() },
  connectivity: createConnectivity(apiUrl),
  cryptography,
  documentPicker,
  lifecycle,
  openSqlConnection,
  deviceStorage: keyValueStorage,
  secureStorage: keyValueStorage,
  fileSystem,
  fileTransfer,
  location,
  photos,
  sharing,
};

const views: ViewAdapters = { DatePicker, qrScanner, map };

completeTextInputState();
void startFileWorker().then(() => {
  registerRootComponent(() => createElement(App, { device, views }));
});
