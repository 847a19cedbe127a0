import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { AppError } from '../../core/errors';
import type { FileSystem } from '../fileSystem';

/** Returns the file at `uri` after creating its parent directories. */
export function prepareDestination(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const fileSystem: FileSystem = {
  getDocumentUri: (relativePath) => Paths.join(Paths.document, relativePath),

  getCacheUri: (relativePath) => Paths.join(Paths.cache, relativePath),

  async getFileSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  getAvailableBytes: async () => Paths.availableDiskSpace,

  readBytes: async (uri) => new File(uri).bytes(),

  async readByteRange(uri, offset, length) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  async writeBytes(uri, bytes) {
    const file = prepareDestination(uri);
    file.write(bytes);
    // On Android the library ignores a short write, which is how a filling disk first shows.
    if (file.size !== bytes.length) {
      throw new AppError('storage_full', `wrote size=${file.size} of length=${bytes.length}`);
    }
  },

  copyFile: async (sourceUri, destinationUri) =>
    new File(sourceUri).copy(prepareDestination(destinationUri), { overwrite: true }),

  moveFile: async (sourceUri, destinationUri) =>
    new File(sourceUri).move(prepareDestination(destinationUri), { overwrite: true }),

  async deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) {
      file.delete();
    }
  },

  async listFiles(directoryUri) {
    const directory = new Directory(directoryUri);
    if (!directory.exists) {
      return [];
    }
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({ name: file.name, uri: file.uri, bytes: file.size }));
  },
};
