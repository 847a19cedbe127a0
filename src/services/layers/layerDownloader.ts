import { Mutex } from 'async-mutex';

import type { Layer } from '../../api/types';
import { AppError, type AppErrorCode, getErrorCode, logError } from '../../core/errors';
import type { LayerCopy } from '../../core/layers/localLayer';
import { MEGABYTE } from '../../core/limits';
import { findLayer, updateLayerState } from '../../database/repositories/layers';
import { createLayerDownloadStore, type DownloadProgress } from '../../stores/layerDownloadStore';
import { assertFreeSpace } from '../freeSpace';
import type { ServiceContext } from '../serviceContext';
import type { LayerFiles } from './layerFiles';

/** The index is at most about as large as the GeoJSON file. */
const STORED_BYTES_PER_FILE_BYTE = 2.2;
/** Left free, so that a layer never takes the space that surveys and photos need. */
const RESERVED_BYTES = 50 * MEGABYTE;

/** Downloads layers one at a time, and publishes their progress in `store`. */
export class LayerDownloader {
  readonly store = createLayerDownloadStore();

  private readonly queue = new Mutex();
  private readonly controllers = new Map<string, AbortController>();

  constructor(
    private readonly context: ServiceContext,
    private readonly files: LayerFiles,
    private readonly pullLayers: (projectId: string) => Promise<void>,
  ) {}

  /** Ignores a layer that is already queued. It never rejects: failures go to `store`. */
  async downloadLayer(layer: Layer): Promise<void> {
    if (this.controllers.has(layer.id)) {
      return;
    }
    const controller = new AbortController();
    this.controllers.set(layer.id, controller);
    this.store.setState({ [layer.id]: { phase: 'queued', fraction: 0 } });
    const errorCode = await this.queue
      .runExclusive(() => this.installCopy(layer, controller.signal))
      .then(() => null, getErrorCode);
    // After a cancellation, the entry may belong to a newer download of the same layer.
    if (!controller.signal.aborted) {
      this.endDownload(layer.id, errorCode);
    }
  }

  cancelDownload(layerId: string): void {
    this.controllers.get(layerId)?.abort();
    this.endDownload(layerId, null);
  }

  async removeCopy(layerId: string): Promise<void> {
    this.cancelDownload(layerId);
    await this.swapCopy(layerId, null);
  }

  /** Removes a copy that cannot be opened, so that it no longer looks ready. */
  async discardDamagedCopy(layerId: string, { localPath }: LayerCopy): Promise<void> {
    const layer = await findLayer(this.context.database.executor, layerId);
    // A concurrent download deletes the files of the copy that it replaces, which is not damage.
    if (layer?.copy?.localPath === localPath) {
      await this.removeCopy(layerId);
      this.endDownload(layerId, 'layer_copy_damaged');
    }
  }

  private endDownload(layerId: string, errorCode: AppErrorCode | null): void {
    this.controllers.delete(layerId);
    this.store.setState({ [layerId]: errorCode ? { phase: 'failed', errorCode } : undefined });
  }

  /** Until the swap commits, the new files are temporary and the earlier copy stays in use. */
  private async installCopy(layer: Layer, signal: AbortSignal): Promise<void> {
    const reportProgress = (phase: DownloadProgress['phase'], fraction: number): void => {
      if (!signal.aborted) {
        this.store.setState({ [layer.id]: { phase, fraction: Math.min(fraction, 1) } });
      }
    };
    const localPath = this.files.createCopyPath();
    try {
      const requiredBytes = Math.ceil(layer.bytes * STORED_BYTES_PER_FILE_BYTE) + RESERVED_BYTES;
      await assertFreeSpace(this.context, requiredBytes, 'layer_storage_low');
      reportProgress('downloading', 0);
      await this.context.api.downloadFile(layer.geojsonUrl, {
        destinationUri: this.files.getUri(localPath),
        cancelSignal: signal,
        onProgress: (receivedBytes) => reportProgress('downloading', receivedBytes / layer.bytes),
      });

      reportProgress('indexing', 0);
      const { bytes, sha256 } = await this.files.readGeojson(localPath);
      const { bbox } = await this.verifyHash(layer, sha256);
      await this.files.writeIndex(localPath, bytes, {
        signal,
        onProgress: (fraction) => reportProgress('indexing', fraction),
      });
      if (signal.aborted) {
        throw new AppError('cancelled', `download of layerId=${layer.id} was cancelled`);
      }
      await this.swapCopy(layer.id, { localPath, sha256, bbox });
    } catch (error) {
      await this.files.deleteCopy(localPath).catch(logError);
      throw error;
    }
  }

  /** Returns the metadata of the received file, which an admin may have replaced since the pull. */
  private async verifyHash(layer: Layer, receivedSha256: string): Promise<Layer> {
    if (receivedSha256 === layer.sha256) {
      return layer;
    }
    await this.pullLayers(layer.projectId);
    const currentLayer = await findLayer(this.context.database.executor, layer.id);
    if (receivedSha256 !== currentLayer?.sha256) {
      const detail = `sha256=${receivedSha256}, expected ${layer.sha256}`;
      throw new AppError('layer_download_corrupt', detail);
    }
    return currentLayer;
  }

  private async swapCopy(layerId: string, copy: LayerCopy | null): Promise<void> {
    const previousCopy = await this.context.database.runTransaction(async (transaction) => {
      const layer = await findLayer(transaction, layerId);
      if (!layer) {
        throw new AppError('not_found', `layerId=${layerId} was deleted on the server`);
      }
      await updateLayerState(transaction, layerId, { copy });
      return layer.copy;
    });
    this.context.changes.notifyListeners('layers');
    if (previousCopy) {
      // The next launch deletes the files if this fails.
      await this.files.deleteCopy(previousCopy.localPath).catch(logError);
    }
  }
}
