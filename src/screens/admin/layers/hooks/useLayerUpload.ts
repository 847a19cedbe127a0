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

  async function pickAndUpload(): Promise<void> {
    const [document] = await documentPicker.pickDocuments({ allowsMultiple: false });
    if (document) {
      upload.mutate(document, { onSuccess });
    }
  }

  return {
    fileName: upload.variables?.name,
    isUploading: upload.isPending,
    error: upload.error,
    fractionStore,
    chooseFile: () => void pickAndUpload().catch(showError),
    dismissUpload() {
      cancelOperation();
      upload.reset();
    },
  };
}
