import type { FieldReference, Refusal } from '../../core/attachments/attachment';
import { getAttachmentPath } from '../../core/attachments/paths';
import { AppError, getErrorCode, logError } from '../../core/errors';
import { MAX_ATTACHMENT_BYTES } from '../../core/limits';
import type { LocalAttachment } from '../../core/surveys/survey';
import {
  appendAttachment,
  deleteAttachment,
  insertAttachment,
  updateAttachment,
} from '../../database/repositories/attachments';
import type { PickedDocument } from '../../platform/documentPicker';
import type { ServiceContext } from '../serviceContext';
import { editDraft, requireCapacity } from './draftEdits';

function assertAttachableSize(bytes: number | null): asserts bytes is number {
  if (bytes === null) {
    throw new AppError('file_missing', 'the picked document has no file');
  }
  if (bytes === 0) {
    throw new AppError('file_empty', 'the picked document has bytes=0');
  }
  if (bytes > MAX_ATTACHMENT_BYTES) {
    throw new AppError('file_too_large', `bytes=${bytes} exceeds maximum=${MAX_ATTACHMENT_BYTES}`);
  }
}

/** Adds files to a draft, and changes or removes its attachments. */
export class AttachmentEditor {
  constructor(private readonly context: ServiceContext) {}

  /** Opens the document picker, and returns the selected files that were not attached. */
  async addFiles(field: FieldReference): Promise<Refusal[]> {
    const { device, database } = this.context;
    const allowsMultiple = (await requireCapacity(database.executor, field)) > 1;
    const refusals: Refusal[] = [];
    for (const document of await device.documentPicker.pickDocuments({ allowsMultiple })) {
      try {
        await this.addFile(field, document);
      } catch (error) {
        refusals.push({ fileName: document.name, errorCode: getErrorCode(error) });
        await device.fileSystem.deleteFile(document.uri).catch(logError);
      }
    }
    return refusals;
  }

  setCaption({ id, surveyId }: LocalAttachment, caption: string): Promise<void> {
    return editDraft(this.context, surveyId, (transaction) =>
      updateAttachment(transaction, id, { caption: caption.trim() || null }),
    );
  }

  setCoverPhoto({ id, surveyId }: LocalAttachment): Promise<void> {
    return editDraft(this.context, surveyId, async (transaction) => {
      const photo = await deleteAttachment(transaction, id);
      await insertAttachment(transaction, { ...photo, position: 0 });
    });
  }

  /** Returns the row for `restoreAttachment`. The files remain as orphans until the next launch. */
  removeAttachment({ id, surveyId }: LocalAttachment): Promise<LocalAttachment> {
    return editDraft(this.context, surveyId, (transaction) => deleteAttachment(transaction, id));
  }

  restoreAttachment(attachment: LocalAttachment): Promise<void> {
    return editDraft(this.context, attachment.surveyId, async (transaction) => {
      await requireCapacity(transaction, attachment);
      await insertAttachment(transaction, attachment);
    });
  }

  private async addFile(field: FieldReference, { uri, name, mime }: PickedDocument): Promise<void> {
    const { fileSystem, cryptography } = this.context.device;
    const bytes = await fileSystem.getFileSize(uri);
    assertAttachableSize(bytes);
    const id = cryptography.createUuid();
    const localPath = getAttachmentPath(this.context.userDirectory, id, 'file');
    const sha256 = await cryptography.computeSha256(await fileSystem.readBytes(uri));
    await fileSystem.moveFile(uri, fileSystem.getDocumentUri(localPath));

    const file = { ...field, id, fileName: name, mime, bytes, sha256, localPath };
    await editDraft(this.context, field.surveyId, async (transaction) => {
      await requireCapacity(transaction, field);
      await appendAttachment(transaction, { ...file, kind: 'file' });
    });
  }
}
