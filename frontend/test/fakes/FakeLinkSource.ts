import type { LinkSource } from '../../src/services/linkSource';

export class FakeLinkSource implements LinkSource {
  /** Set before rendering to simulate a cold start. */
  initialUrl: string | null = null;
  private readonly listeners = new Set<(url: string) => void>();

  getInitialUrl = async () => this.initialUrl;

  subscribe = (listener: (url: string) => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  openUrl(url: string): void {
    for (const listener of this.listeners) listener(url);
  }
}
