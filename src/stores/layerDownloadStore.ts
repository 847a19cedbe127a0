import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppErrorCode } from '../core/errors';

export interface DownloadProgress {
  phase: 'queued' | 'downloading' | 'indexing';
  /** Of the current phase, from 0 to 1. */
  fraction: number;
}

export type DownloadState = DownloadProgress | { phase: 'failed'; errorCode: AppErrorCode };

/** By layer id. A layer has an entry only during a download and after a failed one. */
type DownloadStates = Partial<Record<string, DownloadState>>;

export function isInProgress(state: DownloadState | undefined): state is DownloadProgress {
  return state !== undefined && state.phase !== 'failed';
}

export function createLayerDownloadStore(): StoreApi<DownloadStates> {
  return createStore<DownloadStates>(() => ({}));
}
