import { AppError } from '../../core/errors';
import { buildLayerIndex } from '../../core/layers/indexBuilder';
import { encodeIndexFile, readIndexFile } from '../../core/layers/indexFile';
import type { LayerIndex } from '../../core/layers/layerIndex';
import { getLayerDirectory, type LayerCopy } from '../../core/layers/localLayer';
import { type FeatureProperties, parseProperties } from '../../core/layers/normalForm';
import type { DeviceAdapters } from '../../platform/adapters';
import { runSteppedTask, type TaskOptions } from './runSteppedTask';

const INDEX_SUFFIX = '.index';

/** The two files of each downloaded copy: the GeoJSON at `localPath`, and its index. */
export class LayerFiles {
  private readonly directory: string;

  constructor(
    private readonly device: Pick<DeviceAdapters, 'fileSystem' | 'cryptography'>,
    userDirectory: string,
  ) {
    this.directory = getLayerDirectory(userDirectory);
  }

  /** Each download has its own path, so it never overwrites the copy that is in use. */
  createCopyPath(): string {
    return `${this.directory}/${this.device.cryptography.createUuid()}.geojson`;
  }

  getUri(path: string): string {
    return this.device.fileSystem.getDocumentUri(path);
  }

  async readGeojson(localPath: string): Promise<{ bytes: Uint8Array; sha256: string }> {
    const bytes = await this.device.fileSystem.readBytes(this.getUri(localPath));
    return { bytes, sha256: await this.device.cryptography.computeSha256(bytes) };
  }

  async writeIndex(
    localPath: string,
    geojsonBytes: Uint8Array,
    options?: TaskOptions,
  ): Promise<LayerIndex> {
    const index = await runSteppedTask(buildLayerIndex(geojsonBytes), options);
    const indexUri = this.getUri(localPath + INDEX_SUFFIX);
    await this.device.fileSystem.writeBytes(indexUri, encodeIndexFile(index));
    return index;
  }

  /** An index that is missing, truncated or from another release is rebuilt, with no network. */
  async readIndex(copy: LayerCopy): Promise<LayerIndex> {
    const { fileSystem } = this.device;
    if ((await fileSystem.getFileSize(this.getUri(copy.localPath))) === null) {
      throw new AppError('layer_copy_damaged', `no file at localPath=${copy.localPath}`);
    }
    const indexUri = this.getUri(copy.localPath + INDEX_SUFFIX);
    const storedIndex = await readIndexFile(
      (await fileSystem.getFileSize(indexUri)) ?? 0,
      (offset, length) => fileSystem.readByteRange(indexUri, offset, length),
    );
    if (storedIndex) {
      return storedIndex;
    }
    const { bytes, sha256 } = await this.readGeojson(copy.localPath);
    if (sha256 !== copy.sha256) {
      throw new AppError('layer_copy_damaged', `sha256=${sha256}, expected ${copy.sha256}`);
    }
    return this.writeIndex(copy.localPath, bytes);
  }

  async readProperties(
    localPath: string,
    { propertyRanges }: LayerIndex,
    featureIndex: number,
  ): Promise<FeatureProperties> {
    const [start = 0, end = 0] = propertyRanges.subarray(2 * featureIndex);
    const uri = this.getUri(localPath);
    return parseProperties(await this.device.fileSystem.readByteRange(uri, start, end - start));
  }

  async deleteCopy(localPath: string): Promise<void> {
    await this.device.fileSystem.deleteFile(this.getUri(localPath));
    await this.device.fileSystem.deleteFile(this.getUri(localPath + INDEX_SUFFIX));
  }

  /** Deletes the files that belong to none of `copyPaths`, as after a terminated download. */
  async deleteOrphans(copyPaths: string[]): Promise<void> {
    const { fileSystem } = this.device;
    const usedPaths = new Set(copyPaths.flatMap((path) => [path, path + INDEX_SUFFIX]));
    for (const file of await fileSystem.listFiles(this.getUri(this.directory))) {
      if (!usedPaths.has(`${this.directory}/${file.name}`)) {
        await fileSystem.deleteFile(file.uri);
      }
    }
  }
}
