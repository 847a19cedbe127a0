import type { ImageSize } from '../core/photos/imageSize';
import type { ExifTags } from '../core/photos/photoMetadata';
import type { CameraPermission } from './qrScanner';

export interface PickedPhoto {
  /** An unmodified copy in the cache directory, which the caller may move or delete. */
  uri: string;
  exif: ExifTags;
}

export interface JpegOptions {
  maxEdge: number;
  /** From 0 to 1. */
  quality: number;
}

export interface EncodedJpeg extends ImageSize {
  /** A file in the cache directory, which the caller moves or deletes. */
  uri: string;
}

/** The pickers return no photos when the user cancels. */
export interface PhotoAdapters {
  requestCameraPermission(): Promise<CameraPermission>;
  launchCamera(): Promise<PickedPhoto[]>;
  /** `maxCount` must be at least 1. The system's picker needs no permission. */
  launchLibrary(maxCount: number): Promise<PickedPhoto[]>;
  /** Returns, once, the result of a picker that was open when Android destroyed the activity. */
  claimPendingPhotos(): Promise<PickedPhoto[]>;
  /** Writes an upright copy without the source's EXIF. It never enlarges the image. */
  encodeJpeg(sourceUri: string, options: JpegOptions): Promise<EncodedJpeg>;
}
