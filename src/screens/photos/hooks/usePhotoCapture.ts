import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { PhotoSource } from '../../../api/types';
import type { FieldReference } from '../../../core/attachments/attachment';
import { formatCount } from '../../../core/formatting/quantities';
import { useAppServices, useUserServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { playCaptureHaptic, playErrorHaptic } from '../../../platform/haptics';

interface PhotoCapture {
  capturePhotos: (source: PhotoSource) => void;
  /** Why the last picker did not open, or did not return its photos. */
  error: Error | null;
  dismissError: () => void;
}

export function usePhotoCapture(field: FieldReference): PhotoCapture {
  const { locationService } = useAppServices();
  const { captureService } = useUserServices().attachmentServices;
  const showToast = useToast();

  // A photo recovered after a termination can use only the fix from when the camera opened.
  useEffect(() => locationService.watchLocation(), [locationService]);

  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (source: PhotoSource) => captureService.capturePhotos(field, source),
    onError: playErrorHaptic,
    onSuccess({ queuedCount, excessCount }) {
      if (queuedCount > 0) {
        playCaptureHaptic();
      }
      if (excessCount > 0) {
        showToast({ message: `There was room for only ${formatCount(queuedCount, 'photo')}.` });
      }
    },
  });

  function capturePhotos(source: PhotoSource): void {
    if (!isPending) {
      mutate(source);
    }
  }

  return { capturePhotos, error, dismissError: reset };
}
