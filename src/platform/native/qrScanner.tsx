import { Camera, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { QrCameraProps, QrScanner } from '../qrScanner';
import { convertCameraPermission } from './cameraPermission';

function QrCamera({ isTorchOn, onScan, onError }: QrCameraProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}

export const qrScanner: QrScanner = {
  getPermission: async () => convertCameraPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () =>
    convertCameraPermission(await Camera.requestCameraPermissionsAsync()),
  Camera: QrCamera,
};
