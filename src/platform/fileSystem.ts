export interface FileEntry {
  name: string;
  uri: string;
  bytes: number;
}

/** Methods that write a file create its parent directories and replace an existing file. */
export interface FileSystem {
  /** Resolves a stored path. Store only `relativePath`: iOS moves the directory on each update. */
  getDocumentUri(relativePath: string): string;
  /** Resolves a path in the cache directory, which the operating system may clear. */
  getCacheUri(relativePath: string): string;
  /** Returns null when the file does not exist. */
  getFileSize(uri: string): Promise<number | null>;
  /** Returns null when the operating system does not report free space. */
  getAvailableBytes(): Promise<number | null>;
  readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readByteRange(uri: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  /** Not atomic: a failure can leave a partial file. */
  writeBytes(uri: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** Returns the files directly inside `directoryUri`, or none when it does not exist. */
  listFiles(directoryUri: string): Promise<FileEntry[]>;
}
