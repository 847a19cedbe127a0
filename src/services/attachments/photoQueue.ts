import { Mutex } from 'async-mutex';

import { listQueuedPhotoPaths } from '../../core/attachments/paths';
import { AppError, type AppErrorCode, logError } from '../../core/errors';
import { isFailedPhoto, type QueuedPhoto } from '../../core/photos/capture';
import type { Executor } from '../../database/database';
import { appendAttachment } from '../../database/repositories/attachments';
import {
  deleteQueuedPhoto,
  listQueuedPhotos,
  startPhotoAttempt,
  updateQueuedPhoto,
} from '../../database/repositories/photoQueue';
import type { ServiceContext } from '../serviceContext';
import { editDraft, requireCapacity } from './draftEdits';
import { classifyError, getOriginalUri, writePhotoFiles } from './photoProcessing';

/** Stops an image that exhausts the phone's memory from terminating the app at every launch. */
const MAX_ATTEMPT_COUNT = 3;

/** Turns queued photos into attachments, one at a time because each is decoded at full size. */
export class PhotoQueue {
  private readonly mutex = new Mutex();
  /** This process's failures by photo id. On a full disk SQLite may be unable to record them. */
  private readonly errorCodes = new Map<string, AppErrorCode>();

  constructor(private readonly context: ServiceContext) {}

  async listPhotos(executor: Executor, surveyId?: string): Promise<QueuedPhoto[]> {
    const photos = await listQueuedPhotos(executor, surveyId);
    return photos.map((photo) => ({
      ...photo,
      errorCode: photo.errorCode ?? this.errorCodes.get(photo.id) ?? null,
    }));
  }

  /** Processes `photos` after those scheduled before, and after `prerequisite` resolves. */
  schedulePhotos(photos: QueuedPhoto[], prerequisite?: Promise<void>): void {
    this.mutex
      .runExclusive(async () => {
        await prerequisite;
        for (const { id } of photos) {
          await this.processPhoto(id).catch((error: unknown) => this.recordFailure(id, error));
        }
      })
      .catch(logError);
  }

  /** Schedules the photos that a terminated process left waiting. */
  async resumeProcessing(): Promise<void> {
    const photos = await this.listPhotos(this.context.database.executor);
    this.schedulePhotos(photos.filter((photo) => !isFailedPhoto(photo)));
  }

  waitUntilIdle(): Promise<void> {
    return this.mutex.runExclusive(() => undefined);
  }

  async retryPhoto(photo: QueuedPhoto): Promise<void> {
    const { database, changes } = this.context;
    await updateQueuedPhoto(database.executor, photo.id, { errorCode: null, attemptCount: 0 });
    this.errorCodes.delete(photo.id);
    changes.notifyListeners('attachments');
    this.schedulePhotos([photo]);
  }

  /** Deletes a failed photo and its original. */
  async discardPhoto(photoId: string): Promise<void> {
    const { database, changes, userDirectory, device } = this.context;
    await deleteQueuedPhoto(database.executor, photoId);
    changes.notifyListeners('attachments');
    for (const path of listQueuedPhotoPaths(userDirectory, photoId)) {
      await device.fileSystem.deleteFile(device.fileSystem.getDocumentUri(path));
    }
  }

  private async processPhoto(photoId: string): Promise<void> {
    const { database, device } = this.context;
    const photo = await startPhotoAttempt(database.executor, photoId);
    if (!photo) {
      return;
    }
    if (photo.attemptCount > MAX_ATTEMPT_COUNT) {
      const detail = `attemptCount=${photo.attemptCount} exceeds maximum=${MAX_ATTEMPT_COUNT}`;
      throw new AppError('photo_not_saved', detail);
    }
    const attachment = await writePhotoFiles(this.context, photo);
    await editDraft(this.context, photo.surveyId, async (transaction) => {
      await deleteQueuedPhoto(transaction, photoId);
      await requireCapacity(transaction, photo);
      await appendAttachment(transaction, attachment);
    });
    await device.fileSystem.deleteFile(getOriginalUri(this.context, photoId)).catch(logError);
  }

  private async recordFailure(photoId: string, error: unknown): Promise<void> {
    const errorCode = classifyError(error, 'photo_not_saved');
    this.errorCodes.set(photoId, errorCode);
    await updateQueuedPhoto(this.context.database.executor, photoId, { errorCode }).catch(logError);
    this.context.changes.notifyListeners('attachments');
  }
}
