import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getUserMessage } from '../domain/errors';
import { useForegroundEffect } from './useForegroundEffect';
import { useServices } from './useServices';

/** Resolves to null when it accepts `payload`, which ends scanning, or else to the rejection message to show. */
export type QrPayloadHandler = (payload: string) => Promise<string | null>;

/** A rejected payload is ignored for as long as its message is shown. */
const REJECTION_DURATION_MS = 4000;

/** Requests camera access on mount, and checks it again on return from the system settings. Null while pending. */
export function useCameraPermission(): boolean | null {
  const { qrScanner } = useServices();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  useEffect(() => void qrScanner.requestPermission().then(setIsGranted, () => setIsGranted(false)), [qrScanner]);
  useForegroundEffect(() => qrScanner.checkPermission().then(setIsGranted, () => setIsGranted(false)));
  return isGranted;
}

/** Reduces the camera's stream of detections to one `onScan` call at a time, with haptic feedback. */
export function useQrDetection(onScan: QrPayloadHandler) {
  const { haptics } = useServices();
  const isLockedRef = useRef(false);
  const [rejection, setRejection] = useState<{ payload: string; message: string } | null>(null);

  useEffect(() => {
    if (!rejection) return undefined;
    // Unlocking after the render guarantees that the next detection is compared with this rejection.
    isLockedRef.current = false;
    AccessibilityInfo.announceForAccessibility(rejection.message);
    const timer = setTimeout(() => setRejection(null), REJECTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [rejection]);

  async function handleDetection(payload: string) {
    if (isLockedRef.current || payload === rejection?.payload) return;
    isLockedRef.current = true;
    const message = await onScan(payload).catch((error: unknown) =>
      getUserMessage(error, 'That code couldn’t be checked. Try again.'),
    );
    if (message === null) haptics.signalSuccess();
    else haptics.signalError();
    setRejection(message === null ? null : { payload, message });
  }

  return { handleDetection, rejectionMessage: rejection?.message };
}
