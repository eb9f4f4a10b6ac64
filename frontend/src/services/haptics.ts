/** Haptic feedback. It never fails the action that it accompanies. */
export interface Haptics {
  signalSuccess: () => void;
  signalError: () => void;
}
