import type { FakeFileSystem } from './fakeFileSystem';

export class FakePhotos {
  constructor(private readonly fileSystem: FakeFileSystem) {}
}
