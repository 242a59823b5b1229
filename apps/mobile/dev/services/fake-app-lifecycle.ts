import { Emitter } from '@/lib/emitter';
import type { AppLifecycle, LifecycleState } from '@/services/app-lifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  private state: LifecycleState = 'active';
  private readonly changes = new Emitter<LifecycleState>();

  readonly subscribe = this.changes.subscribe;

  getState(): LifecycleState {
    return this.state;
  }

  setState(state: LifecycleState): void {
    this.state = state;
    this.changes.emit(state);
  }
}
