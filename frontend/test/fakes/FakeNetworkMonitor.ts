import type { NetworkMonitor } from '../../src/services/networkMonitor';

export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly listeners = new Set<() => void>();

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  reportConnection() {
    this.listeners.forEach((listener) => listener());
  }
}
