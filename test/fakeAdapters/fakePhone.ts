import { hash, randomUUID } from 'node:crypto';

import type { AppLifecycle, Clock, DeviceAdapters } from '../../src/platform/adapters';
import type { Sharing } from '../../src/platform/sharing';
import { FakeDocumentPicker } from './fakeDocumentPicker';
import { FakeFileSystem } from './fakeFileSystem';
import { FakeKeyValueStorage } from './fakeKeyValueStorage';
import { FakeLocation } from './fakeLocation';
import { FakeNetwork, type RequestHandler } from './fakeNetwork';
import { FakePhotos } from './fakePhotos';
import { FakeProcess } from './fakeProcess';
import { NodeSqlConnection } from './nodeSqlConnection';

/** Follows `Date.now()`, which Jest's fake timers control, shifted by `advanceTime`. */
class FakeClock implements Clock {
  private offsetMs = 0;

  getCurrentTime(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}

class FakeLifecycle implements AppLifecycle {
  private readonly listeners = new Set<(isInForeground: boolean) => void>();

  watchForeground(listener: (isInForeground: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setForeground(isInForeground: boolean): void {
    this.listeners.forEach((listener) => listener(isInForeground));
  }
}

class FakeSharing implements Sharing {
  readonly sharedFiles: { uri: string; mime: string }[] = [];
  readonly sharedTexts: string[] = [];

  async shareFile(uri: string, mime: string): Promise<void> {
    this.sharedFiles.push({ uri, mime });
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }
}

/** A phone whose storage outlives the app's process. */
export class FakePhone {
  readonly clock = new FakeClock();
  readonly lifecycle = new FakeLifecycle();
  readonly sharing = new FakeSharing();
  readonly fileSystem = new FakeFileSystem();
  readonly secureStorage = new FakeKeyValueStorage();
  readonly deviceStorage = new FakeKeyValueStorage();
  readonly location = new FakeLocation(this.clock);
  readonly photos = new FakePhotos(this.fileSystem);
  readonly documentPicker = new FakeDocumentPicker(this.fileSystem);
  readonly sqlConnections = new Map<string, NodeSqlConnection>();
  readonly network: FakeNetwork;

  private process = new FakeProcess();

  constructor(
    handleRequest: RequestHandler,
    private readonly apiUrl = 'https://api.test',
  ) {
    this.network = new FakeNetwork(handleRequest, this.fileSystem);
  }

  /** Terminates the running process, and returns the adapters of a new one. */
  startProcess(): DeviceAdapters {
    this.terminateProcess();
    const process = new FakeProcess();
    this.process = process;
    const network = process.bindAdapter(this.network);
    return {
      apiUrl: this.apiUrl,
      httpAdapter: network.sendAxiosRequest,
      fileTransfer: network,
      connectivity: network,
      openSqlConnection: async (name) => process.bindAdapter(this.getSqlConnection(name)),
      secureStorage: process.bindAdapter(this.secureStorage),
      deviceStorage: process.bindAdapter(this.deviceStorage),
      fileSystem: process.bindAdapter(this.fileSystem),
      photos: process.bindAdapter(this.photos),
      lifecycle: this.lifecycle,
      clock: this.clock,
      location: this.location,
      documentPicker: this.documentPicker,
      sharing: this.sharing,
      cryptography: {
        createUuid: () => randomUUID(),
        computeSha256: async (bytes) => hash('sha256', bytes),
      },
    };
  }

  terminateProcess(): void {
    this.process.isTerminated = true;
    this.sqlConnections.forEach((connection) => connection.discardOpenTransaction());
  }

  private getSqlConnection(databaseName: string): NodeSqlConnection {
    const connection = this.sqlConnections.get(databaseName) ?? new NodeSqlConnection();
    this.sqlConnections.set(databaseName, connection);
    return connection;
  }
}
