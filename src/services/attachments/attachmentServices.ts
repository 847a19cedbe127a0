import { partition } from 'es-toolkit/array/partition';

import { listQueuedPhotoPaths } from '../../core/attachments/paths';
import { type FailedPhoto, isFailedPhoto, type QueuedPhoto } from '../../core/photos/capture';
import type { LocalAttachment } from '../../core/surveys/survey';
import { isDraft } from '../../database/repositories/attachmentFields';
import { listAttachments } from '../../database/repositories/attachments';
import type { ServiceContext } from '../serviceContext';
import { AttachmentEditor } from './attachmentEditor';
import { AttachmentFiles } from './attachmentFiles';
import { CaptureService } from './captureService';
import { PhotoQueue } from './photoQueue';
import { StorageService } from './storageService';

export interface SurveyAttachments {
  attachments: LocalAttachment[];
  /** The photos that are waiting or being processed. */
  queuedPhotos: QueuedPhoto[];
  failedPhotos: FailedPhoto[];
  isEditable: boolean;
}

/** The services for one user's photos and files. */
export class AttachmentServices {
  readonly photoQueue: PhotoQueue;
  readonly captureService: CaptureService;
  readonly attachmentEditor: AttachmentEditor;
  readonly attachmentFiles: AttachmentFiles;
  readonly storageService: StorageService;

  constructor(private readonly context: ServiceContext) {
    this.photoQueue = new PhotoQueue(context);
    this.captureService = new CaptureService(context, this.photoQueue);
    this.attachmentEditor = new AttachmentEditor(context);
    this.attachmentFiles = new AttachmentFiles(context);
    this.storageService = new StorageService(context);
  }

  /** Reads in one transaction, so that a photo leaving the queue appears exactly once. */
  getSurveyAttachments(surveyId: string): Promise<SurveyAttachments> {
    return this.context.database.runTransaction(async (transaction) => {
      const photos = await this.photoQueue.listPhotos(transaction, surveyId);
      const [failedPhotos, queuedPhotos] = partition(photos, isFailedPhoto);
      return {
        attachments: await listAttachments(transaction, surveyId),
        queuedPhotos,
        failedPhotos,
        isEditable: await isDraft(transaction, surveyId),
      };
    });
  }

  /** Deletes nothing if recovery fails. Photos are processed after this resolves. */
  async recoverAfterRestart(): Promise<void> {
    await this.photoQueue.resumeProcessing();
    await this.captureService.recoverCapture();
    await this.storageService.deleteOrphanedFiles();
  }

  /** Returns the stored paths of the survey's attachments, thumbnails and queued originals. */
  async listSurveyFilePaths(surveyId: string): Promise<string[]> {
    const { userDirectory } = this.context;
    const { attachments, queuedPhotos, failedPhotos } = await this.getSurveyAttachments(surveyId);
    return [
      ...attachments.flatMap(({ localPath, thumbnailPath }) => [localPath, thumbnailPath]),
      ...[...queuedPhotos, ...failedPhotos].flatMap(({ id }) =>
        listQueuedPhotoPaths(userDirectory, id),
      ),
    ].filter((path) => path !== null);
  }
}
