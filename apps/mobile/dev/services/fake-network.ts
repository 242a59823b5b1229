import type { Network } from '@/services/network';

export class FakeNetwork implements Network {
  private hasConnection = true;
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  async isConnected(): Promise<boolean> {
    return this.hasConnection;
  }

  subscribe(listener: (isConnected: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setConnected(isConnected: boolean): void {
    this.hasConnection = isConnected;
    this.listeners.forEach((listener) => listener(isConnected));
  }
}
