// Each of these subscribes to the totals itself, so that a progress event re-renders no parent.
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ProgressBar } from '../../../components/ui';
import { formatBytes, formatInteger } from '../../../core/formatting/quantities';
import { useUserServices } from '../../../hooks/useServices';
import { formatAttachmentCount } from '../queueText';

/** "1 of 3 photos · 1.0 MB of 1.8 MB" */
export function UploadTotalsText(): string {
  return useStore(useUserServices().syncService.store, (state) => {
    const totalCountText = formatAttachmentCount(state.attachmentCount, state.photoCount);
    const sizeText = `${formatBytes(state.sentBytes)} of ${formatBytes(state.totalBytes)}`;
    return `${formatInteger(state.storedCount)} of ${totalCountText} · ${sizeText}`;
  });
}

export function UploadTotalsBar(): ReactElement {
  const { store } = useUserServices().syncService;
  const fraction = useStore(store, (state) => state.sentBytes / state.totalBytes);
  return <ProgressBar fraction={fraction} accessibilityLabel="All uploads" />;
}
