import type { Connectivity } from '../../src/services/Connectivity';

export class FakeConnectivity implements Connectivity {
  hasLocalNetworkAccess = false;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  constructor(private isOnline = true) {}

  subscribe(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  async requestLocalNetworkAccess(): Promise<void> {
    this.hasLocalNetworkAccess = true;
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }
}
