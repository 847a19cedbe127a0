import { and, eq, isNull, sql } from 'drizzle-orm';

import type { CaptureRequest, QueuedPhoto } from '../../core/photos/capture';
import type { Executor } from '../database';
import { captureRequests, queuedPhotos } from '../tables/photoQueue';

export async function findCaptureRequest(executor: Executor): Promise<CaptureRequest | undefined> {
  const [request] = await executor.select().from(captureRequests);
  return request;
}

export async function replaceCaptureRequest(
  transaction: Executor,
  request: CaptureRequest,
): Promise<void> {
  await transaction.delete(captureRequests);
  await transaction.insert(captureRequests).values(request);
}

/** Replaces the request with the photos that it produced, if any. */
export async function completeCaptureRequest(
  transaction: Executor,
  requestId: string,
  photos: QueuedPhoto[],
): Promise<void> {
  await transaction.delete(captureRequests).where(eq(captureRequests.id, requestId));
  if (photos.length > 0) {
    await transaction.insert(queuedPhotos).values(photos);
  }
}

/** Returns the queued photos of one survey, or of all surveys, oldest first. */
export async function listQueuedPhotos(
  executor: Executor,
  surveyId?: string,
): Promise<QueuedPhoto[]> {
  return executor
    .select()
    .from(queuedPhotos)
    .where(surveyId === undefined ? undefined : eq(queuedPhotos.surveyId, surveyId))
    .orderBy(sql`rowid`);
}

/** Counts one attempt and returns the photo, or undefined if it has failed or left the queue. */
export async function startPhotoAttempt(
  executor: Executor,
  photoId: string,
): Promise<QueuedPhoto | undefined> {
  const [photo] = await executor
    .update(queuedPhotos)
    .set({ attemptCount: sql`${queuedPhotos.attemptCount} + 1` })
    .where(and(eq(queuedPhotos.id, photoId), isNull(queuedPhotos.errorCode)))
    .returning();
  return photo;
}

export async function updateQueuedPhoto(
  executor: Executor,
  photoId: string,
  values: Partial<Pick<QueuedPhoto, 'location' | 'attemptCount' | 'errorCode'>>,
): Promise<void> {
  await executor.update(queuedPhotos).set(values).where(eq(queuedPhotos.id, photoId));
}

export async function deleteQueuedPhoto(executor: Executor, photoId: string): Promise<void> {
  await executor.delete(queuedPhotos).where(eq(queuedPhotos.id, photoId));
}
