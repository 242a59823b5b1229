import { AppState, type AppStateStatus } from 'react-native';

/** On iOS the app is `inactive` behind a system prompt and in the app switcher. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  /** Calls `listener` on each change of state. Returns the unsubscribe function. */
  subscribe(listener: (state: LifecycleState) => void): () => void;
}

function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'inactive' || status === 'background' ? status : 'active';
}

export const deviceAppLifecycle: AppLifecycle = {
  getState: () => toLifecycleState(AppState.currentState),

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(toLifecycleState(status)),
    );
    return () => subscription.remove();
  },
};
