import { randomUUID } from 'node:crypto';

import type { DocumentPicker, PickedDocument } from '../../src/platform/documentPicker';
import type { FakeFileSystem } from './fakeFileSystem';

export class FakeDocumentPicker implements DocumentPicker {
  private readonly selection: PickedDocument[] = [];

  constructor(private readonly fileSystem: FakeFileSystem) {}

  /** Adds a document to what the user picks next. */
  selectDocument(name: string, mime: string, bytes: Uint8Array<ArrayBuffer>): void {
    const uri = this.fileSystem.getCacheUri(`DocumentPicker/${randomUUID()}`);
    this.fileSystem.files.set(uri, bytes);
    this.selection.push({ uri, name, mime });
  }

  async pickDocuments(): Promise<PickedDocument[]> {
    return this.selection.splice(0);
  }
}
