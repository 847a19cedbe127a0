import { union } from 'es-toolkit/array/union';
import { without } from 'es-toolkit/array/without';
import { sumBy } from 'es-toolkit/math/sumBy';
import { omit } from 'es-toolkit/object/omit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppErrorCode } from '../core/errors';
import type { LocalAttachment } from '../core/surveys/survey';

export type SyncPhase = 'idle' | 'sending_answers' | 'uploading' | 'pulling';

/** Totals over the attachments of every survey that the current run uploads files for. */
interface UploadProgress {
  /** The sent fraction, from 0 to 1, of each running or completed upload, by attachment id. */
  uploadFractions: Record<string, number>;
  attachmentCount: number;
  photoCount: number;
  storedCount: number;
  totalBytes: number;
  sentBytes: number;
}

interface SyncProgress extends UploadProgress {
  phase: SyncPhase;
  uploadingSurveyId: string | null;
  /** The attachments whose upload has failed after sending bytes, in this run or an earlier one. */
  interruptedIds: string[];
  /** Why the last run was incomplete, or null if it completed. */
  lastErrorCode: AppErrorCode | null;
}

export type SyncStore = StoreApi<SyncProgress>;

export function createSyncStore(): SyncStore {
  return createStore<SyncProgress>(() => ({
    phase: 'idle',
    uploadingSurveyId: null,
    interruptedIds: [],
    lastErrorCode: null,
    uploadFractions: {},
    attachmentCount: 0,
    photoCount: 0,
    storedCount: 0,
    totalBytes: 0,
    sentBytes: 0,
  }));
}

export function reportQueuedAttachments(store: SyncStore, attachments: LocalAttachment[]): void {
  const photos = attachments.filter(({ kind }) => kind === 'photo');
  const storedAttachments = attachments.filter(({ uploadState }) => uploadState === 'done');
  store.setState((state) => ({
    attachmentCount: state.attachmentCount + attachments.length,
    photoCount: state.photoCount + photos.length,
    storedCount: state.storedCount + storedAttachments.length,
    totalBytes: state.totalBytes + sumBy(attachments, ({ bytes }) => bytes),
    sentBytes: state.sentBytes + sumBy(storedAttachments, ({ bytes }) => bytes),
  }));
}

export function reportUploadFraction(
  store: SyncStore,
  { id, bytes }: LocalAttachment,
  fraction: number,
): void {
  store.setState(({ uploadFractions, sentBytes }) => {
    const previousBytes = Math.round((uploadFractions[id] ?? 0) * bytes);
    return {
      uploadFractions: { ...uploadFractions, [id]: fraction },
      sentBytes: sentBytes - previousBytes + Math.round(fraction * bytes),
    };
  });
}

export function reportUploadSuccess(store: SyncStore, attachment: LocalAttachment): void {
  reportUploadFraction(store, attachment, 1);
  store.setState((state) => ({
    storedCount: state.storedCount + 1,
    interruptedIds: without(state.interruptedIds, attachment.id),
  }));
}

export function reportUploadFailure(store: SyncStore, attachment: LocalAttachment): void {
  if (!(attachment.id in store.getState().uploadFractions)) {
    return;
  }
  reportUploadFraction(store, attachment, 0);
  store.setState((state) => ({
    uploadFractions: omit(state.uploadFractions, [attachment.id]),
    interruptedIds: union(state.interruptedIds, [attachment.id]),
  }));
}

export function reportRunEnd(store: SyncStore, lastErrorCode: AppErrorCode | null): void {
  store.setState(({ interruptedIds }) => ({
    ...store.getInitialState(),
    interruptedIds,
    lastErrorCode,
  }));
}
