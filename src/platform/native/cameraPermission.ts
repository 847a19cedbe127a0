import type { CameraPermission } from '../qrScanner';

interface PermissionResponse {
  granted: boolean;
  canAskAgain: boolean;
}

export function convertCameraPermission(response: PermissionResponse): CameraPermission {
  if (response.granted) {
    return 'granted';
  }
  return response.canAskAgain ? 'denied' : 'blocked';
}
