import { randomUUID } from 'node:crypto';

import { File } from 'expo-file-system';

import { FakeFileSystem } from '../../../../test/fakeAdapters/fakeFileSystem';
import { fileSystem as nativeFileSystem } from '../fileSystem';

const CONTENT = new Uint8Array([1, 2, 3, 4]);

// The native adapter runs on the library's own in-memory module, which jest-expo installs.
describe.each([
  ['native', nativeFileSystem],
  ['fake', new FakeFileSystem()],
])('the %s file system', (_name, fileSystem) => {
  let directoryUri: string;
  let documentUri: string;
  let cacheUri: string;

  beforeEach(async () => {
    const directory = `users/${randomUUID()}`;
    directoryUri = fileSystem.getDocumentUri(directory);
    documentUri = fileSystem.getDocumentUri(`${directory}/photo.jpg`);
    cacheUri = fileSystem.getCacheUri(`${directory}/picked.jpg`);
    await fileSystem.writeBytes(cacheUri, CONTENT);
  });

  it('moves a file into a directory that does not exist', async () => {
    await fileSystem.moveFile(cacheUri, documentUri);

    expect(await fileSystem.readBytes(documentUri)).toEqual(CONTENT);
    expect(await fileSystem.getFileSize(cacheUri)).toBeNull();
  });

  it('replaces the destination of a copy', async () => {
    await fileSystem.writeBytes(documentUri, new Uint8Array(9));

    await fileSystem.copyFile(cacheUri, documentUri);

    expect(await fileSystem.readBytes(documentUri)).toEqual(CONTENT);
  });

  it('reports the size of an empty file as 0', async () => {
    await fileSystem.writeBytes(documentUri, new Uint8Array());

    expect(await fileSystem.getFileSize(documentUri)).toBe(0);
  });

  it('ends a byte range at the end of the file', async () => {
    expect(await fileSystem.readByteRange(cacheUri, 2, 10)).toEqual(CONTENT.slice(2));
  });

  it('ignores the deletion of a file that does not exist', async () => {
    await expect(fileSystem.deleteFile(documentUri)).resolves.toBeUndefined();
  });

  it('lists only the files directly inside a directory', async () => {
    await fileSystem.writeBytes(documentUri, CONTENT);
    await fileSystem.writeBytes(`${directoryUri}/layers/roads`, CONTENT);

    expect(await fileSystem.listFiles(directoryUri)).toEqual([
      { name: 'photo.jpg', uri: documentUri, bytes: CONTENT.length },
    ]);
  });

  it('lists no files in a directory that does not exist', async () => {
    expect(await fileSystem.listFiles(directoryUri)).toEqual([]);
  });
});

it('reports a short write as a full disk', async () => {
  jest.spyOn(File.prototype, 'size', 'get').mockReturnValueOnce(CONTENT.length - 1);

  const write = nativeFileSystem.writeBytes(nativeFileSystem.getCacheUri('photo.jpg'), CONTENT);

  await expect(write).rejects.toMatchObject({ code: 'storage_full' });
});
