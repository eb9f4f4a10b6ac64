import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { QrCameraProps, QrScanner } from '../../src/services/qrScanner';
import { flushUpdates } from '../interactions';

export class FakeQrScanner implements QrScanner {
  isPermissionGranted = true;

  checkPermission = async () => this.isPermissionGranted;

  requestPermission = async () => this.isPermissionGranted;

  Camera = (props: QrCameraProps) => <View testID="qr-camera" {...props} />;
}

/** Delivers `payloads` from the mounted fake camera, as consecutive frames. */
export async function scanQrCode(...payloads: string[]) {
  const camera = await screen.findByTestId('qr-camera');
  for (const payload of payloads) fireEvent(camera, 'detect', payload);
  await flushUpdates();
}
