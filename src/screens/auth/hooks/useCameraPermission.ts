import { useCallback, useEffect, useState } from 'react';

import { useAppServices, useViewAdapters } from '../../../hooks/useServices';
import { useErrorToast } from '../../../hooks/useToast';
import type { CameraPermission } from '../../../platform/qrScanner';

interface CameraPermissionState {
  /** Null until the user answers the system prompt. */
  permission: CameraPermission | null;
  requestPermission: () => void;
}

/** Asks on mount, and reads the permission again on return from the system settings. */
export function useCameraPermission(): CameraPermissionState {
  const { qrScanner } = useViewAdapters();
  const { lifecycle } = useAppServices().device;
  const showError = useErrorToast();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  const requestPermission = useCallback(() => {
    qrScanner.requestPermission().then(setPermission).catch(showError);
  }, [qrScanner, showError]);

  useEffect(requestPermission, [requestPermission]);
  useEffect(
    () =>
      lifecycle.watchForeground((isInForeground) => {
        if (isInForeground) {
          qrScanner.getPermission().then(setPermission).catch(showError);
        }
      }),
    [lifecycle, qrScanner, showError],
  );

  return { permission, requestPermission };
}
