import { Button } from '@fendertag/frontend/src/components/Button';
import type { QrCameraProps, QrScanner } from '@fendertag/frontend/src/services/qrScanner';
import { showMessage } from '@fendertag/frontend/src/store/messageStore';
import decodeQrCode from 'jsqr';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { previewParams } from './previewUrl';

async function readQrPayload(imageFile: File): Promise<string> {
  const bitmap = await createImageBitmap(imageFile);
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context?.drawImage(bitmap, 0, 0);
  const code = context && decodeQrCode(context.getImageData(0, 0, width, height).data, width, height);
  if (!code) throw new Error(`Image ${imageFile.name} contains no QR code`);
  return code.data;
}

function ImageFileCamera({ onDetect }: QrCameraProps) {
  const inputRef = useRef<HTMLInputElement>(null);

  function scanChosenFile(input: HTMLInputElement) {
    const imageFile = input.files?.[0];
    // Clearing the value lets the same file be chosen again.
    input.value = '';
    if (imageFile) readQrPayload(imageFile).then(onDetect, () => showMessage('No QR code was found in that image.'));
  }

  return (
    <View style={styles.camera}>
      <input
        ref={inputRef}
        hidden
        type="file"
        accept="image/*"
        aria-label="QR code image"
        onChange={(event) => scanChosenFile(event.target)}
      />
      <Button icon="image-outline" label="Choose an image" onPress={() => inputRef.current?.click()} />
    </View>
  );
}

async function checkPermission(): Promise<boolean> {
  return previewParams.get('camera') !== 'denied';
}

/** Decodes a chosen image in place of the camera. `camera=denied` in the URL simulates a denied permission. */
export const browserQrScanner: QrScanner = {
  checkPermission,
  requestPermission: checkPermission,
  Camera: ImageFileCamera,
};

const styles = StyleSheet.create({
  camera: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
