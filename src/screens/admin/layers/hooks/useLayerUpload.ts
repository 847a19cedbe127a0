import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LayerTransfer } from '../../../../api/layers';
import type { Layer } from '../../../../api/types';
import { logError } from '../../../../core/errors';
import { useCancellation } from '../../../../hooks/useCancellation';
import { useAppServices } from '../../../../hooks/useServices';
import { useErrorToast } from '../../../../hooks/useToast';
import type { PickedDocument } from '../../../../platform/documentPicker';

interface LayerUploadOptions {
  sendFile: (transfer: LayerTransfer, fileName: string) => Promise<Layer>;
  onSuccess: (layer: Layer) => void;
}

export interface LayerUpload {
  /** The file being uploaded, or the one that failed. */
  fileName: string | undefined;
  isUploading: boolean;
  error: Error | null;
  /** The sent fraction, in a store so that progress re-renders only the bar's card. */
  fractionStore: StoreApi<number>;
  chooseFile: () => void;
  /** Cancels the upload, or clears its error. */
  dismissUpload: () => void;
}

export function useLayerUpload({ sendFile, onSuccess }: LayerUploadOptions): LayerUpload {
  const showError = useErrorToast();
  const { documentPicker, fileSystem } = useAppServices().device;
  const { createCancelSignal, cancelOperation } = useCancellation();
  const [fractionStore] = useState(() => createStore(() => 0));

  const upload = useMutation({
    mutationFn({ uri, name }: PickedDocument) {
      fractionStore.setState(0);
      const transfer: LayerTransfer = {
        fileUri: uri,
        cancelSignal: createCancelSignal(),
        onProgress: (sentBytes, totalBytes) => fractionStore.setState(sentBytes / totalBytes),
      };
      return sendFile(transfer, name);
    },
    onSettled: (_layer, _error, { uri }) => fileSystem.deleteFile(uri).catch(logError),
  });

  const selection = useMutation({
    mutationFn: () => documentPicker.pickDocuments({ allowsMultiple: false }),
    onSuccess([document]) {
      if (document) {
        upload.mutate(document, { onSuccess });
      }
    },
    onError: showError,
  });

  function chooseFile(): void {
    // The picker rejects a second call while it is open.
    if (!selection.isPending) {
      selection.mutate();
    }
  }

  return {
    fileName: upload.variables?.name,
    isUploading: upload.isPending,
    error: upload.error,
    fractionStore,
    chooseFile,
    dismissUpload() {
      cancelOperation();
      upload.reset();
    },
  };
}
