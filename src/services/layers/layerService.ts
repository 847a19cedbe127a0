import { Mutex } from 'async-mutex';

import {
  createLayer,
  deleteLayer,
  fetchLayers,
  type LayerTransfer,
  replaceLayerFile,
  updateLayer,
} from '../../api/layers';
import type { Layer, LayerUpdate } from '../../api/types';
import { AppError, getErrorCode } from '../../core/errors';
import type { LayerIndex } from '../../core/layers/layerIndex';
import { getDefaultLayerSettings, MAX_LAYER_BYTES } from '../../core/layers/layerSettings';
import type { LayerCopy, LayerDisplay, LocalLayer } from '../../core/layers/localLayer';
import {
  findLayer,
  listCopyPaths,
  listLayers,
  replaceLayers,
  saveLayers,
  updateLayerState,
} from '../../database/repositories/layers';
import { getPreference, setPreference } from '../../database/repositories/preferences';
import type { ServiceContext } from '../serviceContext';
import { LayerDownloader } from './layerDownloader';
import { LayerFiles } from './layerFiles';

const DISMISSED_HASHES_KEY_PREFIX = 'dismissedLayerHashes:';

/** The project's layers: their metadata, this phone's copies, and an admin's changes. */
export class LayerService {
  readonly files: LayerFiles;
  readonly downloader: LayerDownloader;

  /** Keeps a list fetched before an admin's change from being stored after it. */
  private readonly metadataMutex = new Mutex();

  constructor(private readonly context: ServiceContext) {
    this.files = new LayerFiles(context.device, context.userDirectory);
    this.downloader = new LayerDownloader(context, this.files, (id) => this.pullLayers(id));
  }

  listLayers(projectId: string): Promise<LocalLayer[]> {
    return listLayers(this.context.database.executor, projectId);
  }

  findLayer(layerId: string): Promise<LocalLayer | null> {
    return findLayer(this.context.database.executor, layerId);
  }

  pullLayers(projectId: string): Promise<void> {
    return this.metadataMutex.runExclusive(async () => {
      const { api, database, changes } = this.context;
      const layers = await fetchLayers(api, projectId);
      const deletedCopyPaths = await database.runTransaction((transaction) =>
        replaceLayers(transaction, projectId, layers),
      );
      changes.notifyListeners('layers');
      for (const localPath of deletedCopyPaths) {
        await this.files.deleteCopy(localPath);
      }
    });
  }

  async recoverAfterRestart(): Promise<void> {
    await this.files.deleteOrphans(await listCopyPaths(this.context.database.executor));
  }

  async saveDisplay(layerId: string, display: Partial<LayerDisplay>): Promise<void> {
    await updateLayerState(this.context.database.executor, layerId, display);
    this.context.changes.notifyListeners('layers');
  }

  /** Returns the hashes of the layer files that the user chose not to download when prompted. */
  async listDismissedHashes(projectId: string): Promise<string[]> {
    const key = DISMISSED_HASHES_KEY_PREFIX + projectId;
    return (await getPreference(this.context.database.executor, key))?.split(',') ?? [];
  }

  async dismissPrompt(projectId: string, hashes: string[]): Promise<void> {
    const key = DISMISSED_HASHES_KEY_PREFIX + projectId;
    await setPreference(this.context.database.executor, key, hashes.join(','));
    this.context.changes.notifyListeners('preferences');
  }

  async openIndex(layerId: string, copy: LayerCopy): Promise<LayerIndex> {
    try {
      return await this.files.readIndex(copy);
    } catch (error) {
      if (getErrorCode(error) === 'layer_copy_damaged') {
        await this.downloader.discardDamagedCopy(layerId, copy);
      }
      throw error;
    }
  }

  /** The new layer is named after its file, and has the project's least used colour. */
  async createLayer(projectId: string, fileName: string, transfer: LayerTransfer): Promise<Layer> {
    await this.assertUploadSize(transfer);
    const settings = getDefaultLayerSettings(fileName, await this.listLayers(projectId));
    return this.storeLayer(await createLayer(this.context.api, projectId, settings, transfer));
  }

  async replaceLayerFile(layerId: string, transfer: LayerTransfer): Promise<Layer> {
    await this.assertUploadSize(transfer);
    return this.storeLayer(await replaceLayerFile(this.context.api, layerId, transfer));
  }

  async updateLayer(layerId: string, update: LayerUpdate): Promise<Layer> {
    return this.storeLayer(await updateLayer(this.context.api, layerId, update));
  }

  async deleteLayer({ id, projectId }: Layer): Promise<void> {
    await deleteLayer(this.context.api, id);
    this.downloader.cancelDownload(id);
    await this.pullLayers(projectId);
  }

  private async assertUploadSize({ fileUri }: LayerTransfer): Promise<void> {
    const bytes = (await this.context.device.fileSystem.getFileSize(fileUri)) ?? 0;
    if (bytes > MAX_LAYER_BYTES) {
      throw new AppError('layer_too_large', `bytes=${bytes} exceeds maxBytes=${MAX_LAYER_BYTES}`);
    }
  }

  private async storeLayer(layer: Layer): Promise<Layer> {
    const { database, changes } = this.context;
    await this.metadataMutex.runExclusive(() => saveLayers(database.executor, [layer]));
    changes.notifyListeners('layers');
    return layer;
  }
}
