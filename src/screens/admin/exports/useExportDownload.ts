import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useCancellation } from '../../../hooks/useCancellation';
import { useUserServices } from '../../../hooks/useServices';
import { useErrorToast } from '../../../hooks/useToast';
import type { ExportedFile, ExportRequest } from '../../../services/exports/exportService';

interface ExportDownload {
  download: UseMutationResult<ExportedFile, Error, ExportRequest>;
  receivedBytes: number;
  /** Downloads the export, then opens the share sheet. */
  startExport: (request: ExportRequest) => void;
  cancelExport: () => void;
  shareFile: (file: ExportedFile) => void;
}

export function useExportDownload(): ExportDownload {
  const showError = useErrorToast();
  const { exportService } = useUserServices();
  const { createCancelSignal, cancelOperation } = useCancellation();
  const [receivedBytes, setReceivedBytes] = useState(0);
  const download = useMutation({
    mutationFn: (request: ExportRequest) =>
      exportService.downloadExport(request, {
        onProgress: setReceivedBytes,
        cancelSignal: createCancelSignal(),
      }),
  });
  const share = useMutation({
    mutationFn: (file: ExportedFile) => exportService.shareFile(file),
    onError: showError,
  });

  function shareFile(file: ExportedFile): void {
    // Android rejects a second call while the share sheet is open.
    if (!share.isPending) {
      share.mutate(file);
    }
  }

  function startExport(request: ExportRequest): void {
    setReceivedBytes(0);
    download.mutate(request, { onSuccess: shareFile });
  }

  function cancelExport(): void {
    // After a reset, the cancelled download's error is not reported.
    download.reset();
    cancelOperation();
  }

  return { download, receivedBytes, startExport, cancelExport, shareFile };
}
