import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppErrorCode } from '../core/errors';

interface SyncProgress {
  phase: 'idle' | 'sending_answers' | 'uploading' | 'pulling';
  /** The surveys whose answers the server has confirmed, while their attachments are queued. */
  receivedSurveyIds: string[];
  /** The sent fraction, from 0 to 1, of each upload in progress, by attachment id. */
  uploadFractions: Record<string, number>;
  /** Why the last run ended early, or null if it completed. */
  lastErrorCode: AppErrorCode | null;
}

export type SyncStore = StoreApi<SyncProgress>;

export function createSyncStore(): SyncStore {
  return createStore<SyncProgress>(() => ({
    phase: 'idle',
    receivedSurveyIds: [],
    uploadFractions: {},
    lastErrorCode: null,
  }));
}
