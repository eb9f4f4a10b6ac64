export interface NetworkMonitor {
  /** Calls `listener` when the device connects to a network. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}
