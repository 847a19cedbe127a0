import type { FileEntry, FileSystem } from '../../src/platform/fileSystem';

type Bytes = Uint8Array<ArrayBuffer>;

export class FakeFileSystem implements FileSystem {
  readonly files = new Map<string, Bytes>();
  /** A write of more than this many bytes fails as it does on a full Android disk. */
  availableBytes = 2 ** 34;

  getDocumentUri(relativePath: string): string {
    return `file:///documents/${relativePath}`;
  }

  getCacheUri(relativePath: string): string {
    return `file:///cache/${relativePath}`;
  }

  async getFileSize(uri: string): Promise<number | null> {
    return this.files.get(uri)?.length ?? null;
  }

  async getAvailableBytes(): Promise<number> {
    return this.availableBytes;
  }

  async readBytes(uri: string): Promise<Bytes> {
    const bytes = this.files.get(uri);
    if (!bytes) {
      throw new Error(`open failed: ENOENT (No such file or directory): ${uri}`);
    }
    return bytes;
  }

  async readByteRange(uri: string, offset: number, length: number): Promise<Bytes> {
    return (await this.readBytes(uri)).slice(offset, offset + length);
  }

  async writeBytes(uri: string, bytes: Bytes): Promise<void> {
    if (bytes.length > this.availableBytes) {
      throw new Error('write failed: ENOSPC (No space left on device)');
    }
    this.files.set(uri, new Uint8Array(bytes));
  }

  async copyFile(sourceUri: string, destinationUri: string): Promise<void> {
    await this.writeBytes(destinationUri, await this.readBytes(sourceUri));
  }

  async moveFile(sourceUri: string, destinationUri: string): Promise<void> {
    this.files.set(destinationUri, await this.readBytes(sourceUri));
    this.files.delete(sourceUri);
  }

  async deleteFile(uri: string): Promise<void> {
    this.files.delete(uri);
  }

  async listFiles(directoryUri: string): Promise<FileEntry[]> {
    const prefix = directoryUri.replace(/\/?$/, '/');
    return [...this.files]
      .filter(([uri]) => uri.startsWith(prefix) && !uri.includes('/', prefix.length))
      .map(([uri, bytes]) => ({ uri, name: uri.slice(prefix.length), bytes: bytes.length }));
  }
}
