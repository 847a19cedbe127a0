import { downloadAttachment } from '../../api/attachments';
import type { Attachment } from '../../api/types';
import {
  type AttachmentVariant,
  getLocalPath,
  isAwaitingUpload,
} from '../../core/attachments/attachment';
import { getAttachmentPath, getShareDirectory } from '../../core/attachments/paths';
import { AppError } from '../../core/errors';
import { sanitizeFileStem } from '../../core/fileNames';
import { isCompleteJpeg } from '../../core/photos/jpeg';
import type { ServiceContext } from '../serviceContext';

const EXTENSION_PATTERN = /(\.\w{1,10})?$/;

function sanitizeFileName(fileName: string): string {
  const extensionIndex = fileName.search(EXTENSION_PATTERN);
  return sanitizeFileStem(fileName.slice(0, extensionIndex)) + fileName.slice(extensionIndex);
}

/** Finds an attachment's file on this phone, downloading it into the cache when necessary. */
export class AttachmentFiles {
  constructor(private readonly context: ServiceContext) {}

  async resolveUri(
    attachment: Attachment,
    variant: AttachmentVariant,
    cancelSignal?: AbortSignal,
  ): Promise<string> {
    const localUri = await this.findLocalUri(attachment, variant);
    if (localUri !== null) {
      return localUri;
    }
    if (attachment.remoteUrl === null) {
      const code = isAwaitingUpload(attachment) ? 'file_not_uploaded' : 'file_missing';
      throw new AppError(code, `attachmentId=${attachment.id} has no local file or remoteUrl`);
    }
    return this.resolveCachedUri(attachment, variant, cancelSignal);
  }

  /** Returns the ids of the attachments whose only copy has disappeared from this phone. */
  async listMissingIds(attachments: Attachment[]): Promise<string[]> {
    const missingIds: string[] = [];
    for (const attachment of attachments) {
      const isOnlyCopy = attachment.remoteUrl === null && !isAwaitingUpload(attachment);
      if (isOnlyCopy && (await this.findLocalUri(attachment, 'full')) === null) {
        missingIds.push(attachment.id);
      }
    }
    return missingIds;
  }

  /** Opens the share sheet on a copy called `fileName`. */
  async shareAttachment(attachment: Attachment, fileName: string): Promise<void> {
    const { fileSystem, sharing } = this.context.device;
    const safeName = sanitizeFileName(fileName);
    const copyPath = `${getShareDirectory(this.context.userDirectory)}/${safeName}`;
    const copyUri = fileSystem.getCacheUri(copyPath);
    await fileSystem.copyFile(await this.resolveUri(attachment, 'full'), copyUri);
    await sharing.shareFile(copyUri, attachment.mime);
  }

  private async findLocalUri(
    attachment: Attachment,
    variant: AttachmentVariant,
  ): Promise<string | null> {
    const { fileSystem } = this.context.device;
    const path = getLocalPath(attachment, variant);
    if (path === null) {
      return null;
    }
    const uri = fileSystem.getDocumentUri(path);
    const bytes = await fileSystem.getFileSize(uri);
    const isIntact = variant === 'full' ? bytes === attachment.bytes : bytes !== null;
    return isIntact ? uri : null;
  }

  private async resolveCachedUri(
    attachment: Attachment,
    variant: AttachmentVariant,
    cancelSignal?: AbortSignal,
  ): Promise<string> {
    const { api, userDirectory, device } = this.context;
    const { fileSystem, cryptography } = device;
    const role = variant === 'full' ? attachment.kind : 'thumbnail';
    const cachedUri = fileSystem.getCacheUri(getAttachmentPath(userDirectory, attachment.id, role));
    if ((await fileSystem.getFileSize(cachedUri)) !== null) {
      return cachedUri;
    }

    const partialPath = getAttachmentPath(userDirectory, cryptography.createUuid(), 'partial');
    const destinationUri = fileSystem.getCacheUri(partialPath);
    try {
      await downloadAttachment(api, attachment.id, variant, { destinationUri, cancelSignal });
      await this.verifyDownload(destinationUri, attachment, variant);
      await fileSystem.moveFile(destinationUri, cachedUri);
      return cachedUri;
    } finally {
      await fileSystem.deleteFile(destinationUri);
    }
  }

  /** A captive portal answers any request with status 200 and its own page. */
  private async verifyDownload(
    uri: string,
    { id, sha256 }: Attachment,
    variant: AttachmentVariant,
  ): Promise<void> {
    const { fileSystem, cryptography } = this.context.device;
    const content = await fileSystem.readBytes(uri);
    const isValid =
      variant === 'full'
        ? (await cryptography.computeSha256(content)) === sha256
        : isCompleteJpeg(content);
    if (!isValid) {
      throw new AppError(
        'invalid_response',
        `download failed verification: attachmentId=${id} variant=${variant}`,
      );
    }
  }
}
