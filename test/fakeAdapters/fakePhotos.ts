import { randomUUID } from 'node:crypto';

import { decode } from 'jpeg-js';

import { getReducedSize } from '../../src/core/photos/imageSize';
import type { ExifTags } from '../../src/core/photos/photoMetadata';
import type {
  EncodedJpeg,
  JpegOptions,
  PhotoAdapters,
  PickedPhoto,
} from '../../src/platform/photos';
import type { CameraPermission } from '../../src/platform/qrScanner';
import type { FakeFileSystem } from './fakeFileSystem';

export class FakePhotos implements PhotoAdapters {
  cameraPermission: CameraPermission = 'granted';
  /** When set, a picker never returns and its result becomes pending, as on Android. */
  isActivityDestroyed = false;

  private readonly selection: PickedPhoto[] = [];
  private readonly pendingPhotos: PickedPhoto[] = [];
  private reportLaunch: (() => void) | undefined;

  constructor(private readonly fileSystem: FakeFileSystem) {}

  /** Adds a photo to what the user takes or picks next. Returns the URI of the picker's copy. */
  selectPhoto(content: Uint8Array<ArrayBuffer>, exif: ExifTags = {}): string {
    const uri = this.fileSystem.getCacheUri(`ImagePicker/${randomUUID()}.jpeg`);
    this.fileSystem.files.set(uri, content);
    this.selection.push({ uri, exif });
    return uri;
  }

  /** Resolves when the app next opens a picker. */
  waitForLaunch(): Promise<void> {
    return new Promise((resolve) => {
      this.reportLaunch = resolve;
    });
  }

  async requestCameraPermission(): Promise<CameraPermission> {
    return this.cameraPermission;
  }

  launchCamera(): Promise<PickedPhoto[]> {
    return this.deliverResult(this.selection.splice(0, 1));
  }

  launchLibrary(): Promise<PickedPhoto[]> {
    return this.deliverResult(this.selection.splice(0));
  }

  async claimPendingPhotos(): Promise<PickedPhoto[]> {
    return this.pendingPhotos.splice(0);
  }

  /** Reports the reduced size but copies the file. The browser tests check real pixels. */
  async encodeJpeg(sourceUri: string, { maxEdge }: JpegOptions): Promise<EncodedJpeg> {
    const content = await this.fileSystem.readBytes(sourceUri);
    const { width, height } = decode(content);
    const uri = this.fileSystem.getCacheUri(`ImageManipulator/${randomUUID()}.jpg`);
    await this.fileSystem.writeBytes(uri, content);
    return { uri, ...(getReducedSize({ width, height }, maxEdge) ?? { width, height }) };
  }

  private async deliverResult(photos: PickedPhoto[]): Promise<PickedPhoto[]> {
    this.reportLaunch?.();
    if (!this.isActivityDestroyed) {
      return photos;
    }
    this.pendingPhotos.push(...photos);
    return new Promise(() => undefined);
  }
}
