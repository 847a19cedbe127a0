import { partition } from 'es-toolkit/array/partition';
import { sumBy } from 'es-toolkit/math/sumBy';

import {
  getAttachmentDirectory,
  getShareDirectory,
  hasFileRole,
  listQueuedPhotoPaths,
  parseAttachmentId,
} from '../../core/attachments/paths';
import { getLayerDirectory } from '../../core/layers/localLayer';
import { findCaptureRequest, listQueuedPhotos } from '../../database/repositories/photoQueue';
import {
  clearConfirmedPaths,
  getDatabaseBytes,
  listAttachmentPaths,
  listConfirmedPaths,
  listKnownAttachmentIds,
} from '../../database/repositories/storage';
import type { FileEntry } from '../../platform/fileSystem';
import type { ServiceContext } from '../serviceContext';

export type StorageCategory = 'photos' | 'files' | 'layers' | 'surveys';

export interface StorageUsage {
  bytesByCategory: Record<StorageCategory, number>;
  /** What `freeUpSpace` would delete. */
  reclaimableBytes: number;
  availableBytes: number | null;
}

function sumBytes(files: FileEntry[]): number {
  return sumBy(files, (file) => file.bytes);
}

/** Measures and reclaims the space that one user's data takes on this phone. */
export class StorageService {
  private readonly attachmentDirectory: string;

  constructor(private readonly context: ServiceContext) {
    this.attachmentDirectory = getAttachmentDirectory(context.userDirectory);
  }

  async getStorageUsage(): Promise<StorageUsage> {
    const { database, device, userDirectory } = this.context;
    const storedFiles = await this.listDocuments(this.attachmentDirectory);
    const downloads = await this.listCachedFiles(this.attachmentDirectory);
    const [files, photos] = partition([...storedFiles, ...downloads], ({ name }) =>
      hasFileRole(name, 'file'),
    );
    const confirmedPaths = await listConfirmedPaths(database.executor);
    return {
      bytesByCategory: {
        photos: sumBytes(photos),
        files: sumBytes(files),
        layers: sumBytes(await this.listDocuments(getLayerDirectory(userDirectory))),
        surveys: await getDatabaseBytes(database.executor),
      },
      reclaimableBytes: sumBytes(this.selectReclaimable(storedFiles, downloads, confirmedPaths)),
      availableBytes: await device.fileSystem.getAvailableBytes(),
    };
  }

  /** Deletes full-size copies that the server has confirmed. Returns the freed byte count. */
  async freeUpSpace(): Promise<number> {
    const storedFiles = await this.listDocuments(this.attachmentDirectory);
    const downloads = await this.listCachedFiles(this.attachmentDirectory);
    const freedBytes = await this.context.database.runTransaction(async (transaction) => {
      const confirmedPaths = await listConfirmedPaths(transaction);
      const files = this.selectReclaimable(storedFiles, downloads, confirmedPaths);
      // Files go first, since SQLite cannot write to a full disk. A stale path causes a download.
      await this.deleteFiles(files);
      await clearConfirmedPaths(transaction);
      return sumBytes(files);
    });
    this.context.changes.notifyListeners('attachments');
    return freedBytes;
  }

  /** Runs only at launch, because Undo and the file picker use files that no row refers to. */
  async deleteOrphanedFiles(): Promise<void> {
    // Files are listed first, so that one which the queue writes meanwhile is not a candidate.
    const storedFiles = await this.listDocuments(this.attachmentDirectory);
    const [, orphans] = this.partitionByPath(storedFiles, await this.listReferencedPaths());
    await this.deleteFiles([
      ...orphans,
      ...(await this.listOrphanedDownloads()),
      ...(await this.listCachedFiles(getShareDirectory(this.context.userDirectory))),
    ]);
  }

  /** One transaction sees a photo as a request, a queue entry or an attachment, never as none. */
  private listReferencedPaths(): Promise<string[]> {
    const { database, userDirectory } = this.context;
    return database.runTransaction(async (transaction) => {
      const request = await findCaptureRequest(transaction);
      const photos = [...(request ? [request] : []), ...(await listQueuedPhotos(transaction))];
      return [
        ...photos.flatMap(({ id }) => listQueuedPhotoPaths(userDirectory, id)),
        ...(await listAttachmentPaths(transaction)),
      ];
    });
  }

  /** Returns partial downloads, and those of surveys that this phone no longer holds. */
  private async listOrphanedDownloads(): Promise<FileEntry[]> {
    const downloads = await this.listCachedFiles(this.attachmentDirectory);
    const ids = downloads.map(({ name }) => parseAttachmentId(name));
    const knownIds = new Set(await listKnownAttachmentIds(this.context.database.executor, ids));
    return downloads.filter(({ name }) => !knownIds.has(parseAttachmentId(name)));
  }

  /** Thumbnails are small, and are kept so that lists and reviews have pictures offline. */
  private selectReclaimable(
    storedFiles: FileEntry[],
    downloads: FileEntry[],
    confirmedPaths: string[],
  ): FileEntry[] {
    const [confirmedFiles] = this.partitionByPath(storedFiles, confirmedPaths);
    return [...confirmedFiles, ...downloads.filter(({ name }) => !hasFileRole(name, 'thumbnail'))];
  }

  /** Returns the files that are among `paths`, then the others. */
  private partitionByPath(files: FileEntry[], paths: string[]): [FileEntry[], FileEntry[]] {
    const pathSet = new Set(paths);
    return partition(files, ({ name }) => pathSet.has(`${this.attachmentDirectory}/${name}`));
  }

  private listDocuments(directory: string): Promise<FileEntry[]> {
    const { fileSystem } = this.context.device;
    return fileSystem.listFiles(fileSystem.getDocumentUri(directory));
  }

  private listCachedFiles(directory: string): Promise<FileEntry[]> {
    const { fileSystem } = this.context.device;
    return fileSystem.listFiles(fileSystem.getCacheUri(directory));
  }

  private async deleteFiles(files: FileEntry[]): Promise<void> {
    for (const { uri } of files) {
      await this.context.device.fileSystem.deleteFile(uri);
    }
  }
}
