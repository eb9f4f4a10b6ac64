import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';

import { deviceQrScanner } from './deviceQrScanner';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

function renderCamera(isTorchOn = false) {
  const callbacks = { onDetect: jest.fn(), onError: jest.fn() };
  render(<deviceQrScanner.Camera isTorchOn={isTorchOn} {...callbacks} />);
  return { ...callbacks, cameraView: screen.getByTestId('camera-view') };
}

test.each([
  ['granted', true],
  ['denied', false],
])('requestPermission maps the status %s to %s', async (status, granted) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain: false, expires: 'never' });

  expect(await deviceQrScanner.requestPermission()).toBe(granted);
});

test('checkPermission is false while the status is undetermined', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ status: 'undetermined', granted: false, canAskAgain: true });

  expect(await deviceQrScanner.checkPermission()).toBe(false);
});

test('the camera reports the data of a scanned barcode', () => {
  const { cameraView, onDetect } = renderCamera();

  fireEvent(cameraView, 'barcodeScanned', { type: 'qr', data: 'vault-box:7f3a', cornerPoints: [] });

  expect(onDetect.mock.calls).toEqual([['vault-box:7f3a']]);
});

test('the camera reports a mount error', () => {
  const { cameraView, onError } = renderCamera();

  fireEvent(cameraView, 'mountError', { message: 'Camera component could not be rendered' });

  expect(onError).toHaveBeenCalledTimes(1);
});

test('isTorchOn enables the torch', () => {
  expect(renderCamera(true).cameraView).toHaveProp('enableTorch', true);
});
