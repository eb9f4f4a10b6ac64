import type { ComponentType } from 'react';

export interface QrCameraProps {
  isTorchOn: boolean;
  /** Called repeatedly for as long as a QR code is in view. */
  onDetect: (payload: string) => void;
  /** Called when the camera cannot start. */
  onError: () => void;
}

export interface QrScanner {
  /** Resolves to whether camera access is granted, without prompting. */
  checkPermission: () => Promise<boolean>;
  /** Like `checkPermission`, but shows the system prompt when the system still allows it. */
  requestPermission: () => Promise<boolean>;
  /** The live camera image. It fills its parent, and holds the camera while it is mounted. */
  Camera: ComponentType<QrCameraProps>;
}
