import { getAttachmentPath } from '../../core/attachments/paths';
import { AppError, type AppErrorCode, getErrorCode, logError } from '../../core/errors';
import type { QueuedPhoto } from '../../core/photos/capture';
import { embedExif, isCompleteJpeg } from '../../core/photos/jpeg';
import { applyDefaultOffset } from '../../core/photos/photoMetadata';
import type { NewAttachment } from '../../database/repositories/attachments';
import type { JpegOptions } from '../../platform/photos';
import type { ServiceContext } from '../serviceContext';

const PHOTO_OPTIONS: JpegOptions = { maxEdge: 2048, quality: 0.8 };
const THUMBNAIL_OPTIONS: JpegOptions = { maxEdge: 480, quality: 0.7 };

interface Jpeg {
  content: Uint8Array<ArrayBuffer>;
  width: number;
  height: number;
}

/** Returns the code of `error`, or `defaultCode` for a native error that has none. */
export function classifyError(error: unknown, defaultCode: AppErrorCode): AppErrorCode {
  const code = getErrorCode(error);
  return code === 'unknown' ? defaultCode : code;
}

export function getOriginalUri({ device, userDirectory }: ServiceContext, photoId: string): string {
  return device.fileSystem.getDocumentUri(getAttachmentPath(userDirectory, photoId, 'original'));
}

/** Moves the picker's file out of the cache, which the operating system may clear. */
export async function moveOriginal(context: ServiceContext, photo: QueuedPhoto): Promise<void> {
  const originalUri = getOriginalUri(context, photo.id);
  // A move deletes its destination first, so moving a recovered file onto itself would lose it.
  if (photo.pickedUri !== originalUri) {
    await context.device.fileSystem.moveFile(photo.pickedUri, originalUri);
  }
}

/** Returns the URI of the photo's original, and throws if that is missing or empty. */
async function requireOriginal(context: ServiceContext, photo: QueuedPhoto): Promise<string> {
  const { fileSystem } = context.device;
  const originalUri = getOriginalUri(context, photo.id);
  // The picker's file remains after a failed move, which can also leave a partial copy.
  if ((await fileSystem.getFileSize(photo.pickedUri)) !== null) {
    await moveOriginal(context, photo);
  }
  const bytes = await fileSystem.getFileSize(originalUri);
  if (!bytes) {
    const code = bytes === null ? 'photo_missing' : 'photo_empty';
    throw new AppError(code, `photoId=${photo.id} has an original of bytes=${String(bytes)}`);
  }
  return originalUri;
}

async function encodeJpeg(
  { device }: ServiceContext,
  sourceUri: string,
  options: JpegOptions,
): Promise<Jpeg> {
  const { uri, width, height } = await device.photos
    .encodeJpeg(sourceUri, options)
    .catch((cause: unknown) => {
      const detail = `encodeJpeg failed for sourceUri=${sourceUri}`;
      throw new AppError(classifyError(cause, 'photo_undecodable'), detail, { cause });
    });
  const content = await device.fileSystem.readBytes(uri);
  await device.fileSystem.deleteFile(uri).catch(logError);
  // The library ignores the result of Android's Bitmap.compress, which is how a full disk shows.
  if (!isCompleteJpeg(content)) {
    throw new AppError('storage_full', `the encoder's output ends at bytes=${content.length}`);
  }
  return { content, width, height };
}

/** Writes the photo's final JPEG and thumbnail, and returns its row. The original is kept. */
export async function writePhotoFiles(
  context: ServiceContext,
  photo: QueuedPhoto,
): Promise<NewAttachment> {
  const { fileSystem, cryptography } = context.device;
  const { id, captureTime, location } = photo;
  const localPath = getAttachmentPath(context.userDirectory, id, 'photo');
  const thumbnailPath = getAttachmentPath(context.userDirectory, id, 'thumbnail');
  const photoUri = fileSystem.getDocumentUri(localPath);

  const image = await encodeJpeg(context, await requireOriginal(context, photo), PHOTO_OPTIONS);
  const content = embedExif(image.content, photo);
  await fileSystem.writeBytes(photoUri, content);
  const thumbnail = await encodeJpeg(context, photoUri, THUMBNAIL_OPTIONS);
  await fileSystem.writeBytes(fileSystem.getDocumentUri(thumbnailPath), thumbnail.content);

  return {
    id,
    surveyId: photo.surveyId,
    fieldId: photo.fieldId,
    kind: 'photo',
    mime: 'image/jpeg',
    bytes: content.length,
    sha256: await cryptography.computeSha256(content),
    width: image.width,
    height: image.height,
    source: photo.source,
    takenAt: captureTime && applyDefaultOffset(captureTime),
    lat: location?.lat,
    lon: location?.lon,
    accuracyM: location?.accuracyM,
    locationSource: location?.source,
    localPath,
    thumbnailPath,
  };
}
