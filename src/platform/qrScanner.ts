import type { ComponentType } from 'react';

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type CameraPermission = 'granted' | 'denied' | 'blocked';

export interface QrCameraProps {
  isTorchOn: boolean;
  /** Called repeatedly while a code is in view. */
  onScan: (payload: string) => void;
  onError: () => void;
}

export interface QrScanner {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** A camera preview that fills its parent. */
  Camera: ComponentType<QrCameraProps>;
}
