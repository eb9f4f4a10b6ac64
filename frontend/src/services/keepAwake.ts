/** Suspends the system's screen timeout. Neither method throws. */
export interface KeepAwake {
  activate: () => void;
  deactivate: () => void;
}
