import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { QrCameraProps, QrScanner } from '../qrScanner';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

function DeviceQrCamera({ isTorchOn, onDetect, onError }: QrCameraProps) {
  return (
    <CameraView
      testID="camera-view"
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onDetect(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const deviceQrScanner: QrScanner = {
  checkPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Camera: DeviceQrCamera,
};
