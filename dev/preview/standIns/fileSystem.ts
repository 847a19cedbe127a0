import type { FileSystem } from '../../../src/platform/fileSystem';
import { DEVICE_ROOT_URI, findBlob, openFileCache, readBlob, writeBlob } from './blobStore';

function buildUri(path: string): string {
  return `${DEVICE_ROOT_URI}/${path.split('/').map(encodeURIComponent).join('/')}`;
}

export const fileSystem: FileSystem = {
  getDocumentUri: (relativePath) => buildUri(`documents/${relativePath}`),

  getCacheUri: (relativePath) => buildUri(`cache/${relativePath}`),

  getFileSize: async (uri) => (await findBlob(uri))?.size ?? null,

  async getAvailableBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  readBytes: async (uri) => (await readBlob(uri)).bytes(),

  readByteRange: async (uri, offset, length) =>
    (await readBlob(uri)).slice(offset, offset + length).bytes(),

  writeBytes: (uri, bytes) => writeBlob(uri, new Blob([bytes])),

  copyFile: async (sourceUri, destinationUri) =>
    writeBlob(destinationUri, await readBlob(sourceUri)),

  async moveFile(sourceUri, destinationUri) {
    await fileSystem.copyFile(sourceUri, destinationUri);
    await fileSystem.deleteFile(sourceUri);
  },

  async deleteFile(uri) {
    await (await openFileCache()).delete(uri);
  },

  async listFiles(directoryUri) {
    const prefix = directoryUri.replace(/\/?$/, '/');
    const requests = await (await openFileCache()).keys();
    const uris = requests
      .map((request) => request.url)
      .filter((uri) => uri.startsWith(prefix) && !uri.includes('/', prefix.length));
    return Promise.all(
      uris.map(async (uri) => ({
        uri,
        name: decodeURIComponent(uri.slice(prefix.length)),
        bytes: (await fileSystem.getFileSize(uri)) ?? 0,
      })),
    );
  },
};
