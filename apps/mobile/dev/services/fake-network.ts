import { Emitter } from '@/lib/emitter';
import type { Network } from '@/services/network';

export class FakeNetwork implements Network {
  private hasConnection = true;
  private readonly changes = new Emitter<boolean>();

  readonly subscribe = this.changes.subscribe;

  async isConnected(): Promise<boolean> {
    return this.hasConnection;
  }

  setConnected(isConnected: boolean): void {
    this.hasConnection = isConnected;
    this.changes.emit(isConnected);
  }
}
