import type { ReactElement } from 'react';

import { InputBox } from '../../../src/components/ui';
import type { CameraPermission, QrCameraProps, QrScanner } from '../../../src/platform/qrScanner';

async function getPermission(): Promise<CameraPermission> {
  const { state } = await navigator.permissions.query({ name: 'camera' });
  return state === 'denied' ? 'denied' : 'granted';
}

/** Takes a typed payload in place of a scanned one. */
function PayloadInput({ onScan }: QrCameraProps): ReactElement {
  return (
    <InputBox
      aria-label="QR payload"
      placeholder="Preview: type invite:CODE, then Enter"
      onSubmitEditing={(event) => onScan(event.nativeEvent.text)}
    />
  );
}

export const qrScanner: QrScanner = {
  getPermission,
  requestPermission: getPermission,
  Camera: PayloadInput,
};
