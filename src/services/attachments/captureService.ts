import { Mutex } from 'async-mutex';
import { attemptAsync } from 'es-toolkit/util/attemptAsync';

import type { PhotoSource } from '../../api/types';
import type { FieldReference } from '../../core/attachments/attachment';
import { AppError, logError } from '../../core/errors';
import { MEGABYTE } from '../../core/limits';
import {
  type CaptureRequest,
  isFixNearCaptureTime,
  type QueuedPhoto,
  resolveMetadata,
} from '../../core/photos/capture';
import {
  completeCaptureRequest,
  findCaptureRequest,
  replaceCaptureRequest,
  updateQueuedPhoto,
} from '../../database/repositories/photoQueue';
import type { PickedPhoto } from '../../platform/photos';
import { assertFreeSpace } from '../freeSpace';
import { getCurrentTimestamp, type ServiceContext } from '../serviceContext';
import { requireCapacity } from './draftEdits';
import { classifyError, getOriginalUri, moveOriginal } from './photoProcessing';
import type { PhotoQueue } from './photoQueue';

const FIX_TIMEOUT_MS = 8000;
/** Disk space for the camera's file, the picker's copy of it and the processed photo. */
const MIN_AVAILABLE_BYTES = 30 * MEGABYTE;
/** Identifies the owner of Android's one pending result among the accounts on this phone. */
const LAST_REQUEST_KEY = 'lastCaptureRequestId';

interface CaptureResult {
  queuedCount: number;
  /** How many selected photos were beyond the field's `maxCount`. */
  excessCount: number;
}

/** Gets photos from the camera or library into the queue, also across a termination. */
export class CaptureService {
  /** Android reports the foreground, which starts a recovery, while a picker is returning. */
  private readonly mutex = new Mutex();

  constructor(
    private readonly context: ServiceContext,
    private readonly photoQueue: PhotoQueue,
  ) {
    context.device.lifecycle.watchForeground((isInForeground) => {
      if (isInForeground) {
        this.recoverCapture().catch(logError);
      }
    });
  }

  /** Opens a picker. Resolves when its photos are queued, which is before they are processed. */
  async capturePhotos(field: FieldReference, source: PhotoSource): Promise<CaptureResult> {
    await this.assertDeviceReady(source);
    await this.recoverCapture();
    const request = this.createRequest(field, source);
    const remainingCount = await this.saveRequest(request);
    const pickedPhotos = await this.launchPicker(source, remainingCount);
    const acceptedPhotos = pickedPhotos.slice(0, remainingCount);
    await this.mutex.runExclusive(() => this.queuePhotos(request, acceptedPhotos));
    const queuedCount = acceptedPhotos.length;
    return { queuedCount, excessCount: pickedPhotos.length - queuedCount };
  }

  /** Queues the photos of a request that a termination or a full disk interrupted. */
  recoverCapture(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const request = await findCaptureRequest(this.context.database.executor);
      const photos = request ? await this.findInterruptedPhotos(request) : [];
      // A request without photos is kept, because its picker may still be open.
      if (request && photos.length > 0) {
        await this.queuePhotos(request, photos);
      }
    });
  }

  private async assertDeviceReady(source: PhotoSource): Promise<void> {
    const { photos } = this.context.device;
    const permission = source === 'camera' ? await photos.requestCameraPermission() : 'granted';
    if (permission !== 'granted') {
      throw new AppError(`camera_permission_${permission}`, `camera permission=${permission}`);
    }
    await assertFreeSpace(this.context, MIN_AVAILABLE_BYTES);
  }

  private createRequest(field: FieldReference, source: PhotoSource): CaptureRequest {
    return {
      ...field,
      id: this.context.device.cryptography.createUuid(),
      source,
      startedAt: getCurrentTimestamp(this.context),
      startFix: this.context.locationService.store.getState().fix,
    };
  }

  /** Returns how many photos the request's field accepts. */
  private async saveRequest(request: CaptureRequest): Promise<number> {
    await this.context.device.deviceStorage.setItem(LAST_REQUEST_KEY, request.id);
    return this.context.database.runTransaction(async (transaction) => {
      await replaceCaptureRequest(transaction, request);
      return requireCapacity(transaction, request);
    });
  }

  private async launchPicker(source: PhotoSource, maxCount: number): Promise<PickedPhoto[]> {
    const { photos } = this.context.device;
    try {
      return await (source === 'camera' ? photos.launchCamera() : photos.launchLibrary(maxCount));
    } catch (cause) {
      const code = classifyError(cause, `${source}_unavailable`);
      throw new AppError(code, `picker failed for source=${source}`, { cause });
    }
  }

  private async findInterruptedPhotos(request: CaptureRequest): Promise<PickedPhoto[]> {
    const { fileSystem, deviceStorage, photos } = this.context.device;
    const originalUri = getOriginalUri(this.context, request.id);
    // The picker's tags are gone. The request replaces them, which it cannot for a library photo.
    if (request.source === 'camera' && (await fileSystem.getFileSize(originalUri))) {
      return [{ uri: originalUri, exif: {} }];
    }
    const isLastRequest = (await deviceStorage.getItem(LAST_REQUEST_KEY)) === request.id;
    return isLastRequest ? photos.claimPendingPhotos() : [];
  }

  private async queuePhotos(request: CaptureRequest, pickedPhotos: PickedPhoto[]): Promise<void> {
    const { device, database, changes } = this.context;
    const photos = pickedPhotos.map(({ uri, exif }, index): QueuedPhoto => ({
      id: index === 0 ? request.id : device.cryptography.createUuid(),
      surveyId: request.surveyId,
      fieldId: request.fieldId,
      source: request.source,
      pickedUri: uri,
      attemptCount: 0,
      errorCode: null,
      ...resolveMetadata(request, exif),
    }));
    // Processing repeats a move that fails here, and reports the failure on that photo alone.
    await Promise.allSettled(photos.map((photo) => moveOriginal(this.context, photo)));
    await database.runTransaction((transaction) =>
      completeCaptureRequest(transaction, request.id, photos),
    );
    changes.notifyListeners('attachments');
    this.photoQueue.schedulePhotos(photos, this.applyFreshFix(request, photos[0]).catch(logError));
  }

  /** Gives a camera photo without GPS tags the next fix, if it arrives soon after the shutter. */
  private async applyFreshFix(request: CaptureRequest, photo?: QueuedPhoto): Promise<void> {
    const { device, database, locationService } = this.context;
    if (photo?.source !== 'camera' || photo.location?.source === 'exif' || !photo.captureTime) {
      return;
    }
    // Without permission or a signal, the photo keeps the fix from when the camera opened, if any.
    const [, fix] = await attemptAsync(() => locationService.getFreshFix(FIX_TIMEOUT_MS));
    if (fix && isFixNearCaptureTime(request, photo.captureTime, device.clock.getCurrentTime())) {
      await updateQueuedPhoto(database.executor, photo.id, {
        location: { ...fix, source: 'device' },
      });
    }
  }
}
