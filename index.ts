import { registerRootComponent } from 'expo';
import { Storage } from 'expo-sqlite/kv-store';
import { createElement } from 'react';

import { App } from './src/App';
import { parseApiUrl } from './src/core/apiUrl';
import type { DeviceAdapters, ViewAdapters } from './src/platform/adapters';
import { createConnectivity } from './src/platform/native/connectivity';
import { cryptography } from './src/platform/native/cryptography';
import { DatePicker } from './src/platform/native/DatePicker';
import { documentPicker } from './src/platform/native/documentPicker';
import { fileSystem } from './src/platform/native/fileSystem';
import { fileTransfer } from './src/platform/native/fileTransfer';
import { lifecycle } from './src/platform/native/lifecycle';
import { location } from './src/platform/native/location';
import { map } from './src/platform/native/map';
import { photos } from './src/platform/native/photos';
import { qrScanner } from './src/platform/native/qrScanner';
import { secureStorage } from './src/platform/native/secureStorage';
import { sharing } from './src/platform/native/sharing';
import { openSqlConnection } from './src/platform/native/sqlConnection';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { allowsHttp: __DEV__ });

const device: DeviceAdapters = {
  apiUrl,
  httpAdapter: 'xhr',
  openSqlConnection,
  secureStorage,
  deviceStorage: Storage,
  fileSystem,
  fileTransfer,
  connectivity: createConnectivity(apiUrl),
  lifecycle,
  clock: { getCurrentTime: () => new Date() },
  cryptography,
  location,
  photos,
  documentPicker,
  sharing,
};

const views: ViewAdapters = { DatePicker, qrScanner, map };

registerRootComponent(() => createElement(App, { device, views }));
