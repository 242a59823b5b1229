import { Emitter } from '@/lib/emitter';
import { i18n } from '@/lib/i18n';
import type { LifecycleState } from '@/services/app-lifecycle';
import type { Services } from '@/services/context';

/** `covered` hides the content without asking for authentication, as in the app switcher. */
type LockStatus = 'unlocked' | 'covered' | 'locked';

type LockServices = Pick<Services, 'appLifecycle' | 'clock' | 'localAuthentication'>;

interface ClockReading {
  time: number;
  monotonicTime: number;
}

const BACKGROUND_TIMEOUT_MS = 60_000;
// A time synchronisation may set the wall clock back by this much without locking the app.
const CLOCK_TOLERANCE_MS = 2000;

// The monotonic clock pauses while the device sleeps and the wall clock can be set, so neither
// suffices alone. A wall clock that advanced less than the monotonic one was set back.
function isTimeoutExceeded(start: ClockReading, end: ClockReading): boolean {
  const elapsedMs = end.time - start.time;
  const monotonicElapsedMs = end.monotonicTime - start.monotonicTime;
  return (
    Math.max(elapsedMs, monotonicElapsedMs) > BACKGROUND_TIMEOUT_MS ||
    elapsedMs < monotonicElapsedMs - CLOCK_TOLERANCE_MS
  );
}

/** Locks at launch and after more than 60 s in the background, and prompts once each time. */
export class AppLock {
  private status: LockStatus = 'unlocked';
  private isPromptDue = false;
  private isPromptOpen = false;
  private backgroundStart: ClockReading | null = null;
  private readonly changes = new Emitter();

  constructor(
    private readonly services: LockServices,
    private isEnabled: boolean,
  ) {
    if (isEnabled) {
      this.requireAuthentication();
    }
  }

  readonly subscribe = this.changes.subscribe;

  readonly getStatus = (): LockStatus => {
    const isInForeground = this.services.appLifecycle.getState() === 'active';
    return this.isEnabled && this.status === 'unlocked' && !isInForeground
      ? 'covered'
      : this.status;
  };

  /** Returns the function that stops observing. */
  observeLifecycle(): () => void {
    const { appLifecycle } = this.services;
    this.handleLifecycleState(appLifecycle.getState());
    return appLifecycle.subscribe((state) => this.handleLifecycleState(state));
  }

  /** Applies from the next timeout on, so a change made on another device unlocks nothing. */
  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    this.changes.emit();
  }

  /** Unlocks without a prompt. Only for an app that shows no account's data. */
  releaseLock(): void {
    this.isPromptDue = false;
    this.setLocked(false);
  }

  /** Shows the system prompt, unless it is open already. */
  readonly requestUnlock = async (): Promise<void> => {
    if (this.isPromptOpen) {
      return;
    }
    this.isPromptOpen = true;
    const isAuthenticated = await this.authenticateUser().catch(() => false);
    this.isPromptOpen = false;

    // Android's passcode screen moves the app to the background. That time must not lock it again.
    this.backgroundStart &&= this.readClocks();
    this.setLocked(!isAuthenticated);
  };

  private async authenticateUser(): Promise<boolean> {
    const { localAuthentication } = this.services;
    // Without a passcode nothing could unlock the app, so the lock stays off.
    if (!(await localAuthentication.isAvailable())) {
      return true;
    }
    this.setLocked(true);
    return localAuthentication.authenticateUser({
      promptMessage: i18n.t('promptMessage', { ns: 'lock' }),
      cancelLabel: i18n.t('cancelPrompt', { ns: 'lock' }),
    });
  }

  // The prompt itself makes the app inactive, so only the background state starts the timeout.
  private handleLifecycleState(state: LifecycleState): void {
    if (state === 'background') {
      this.backgroundStart ??= this.readClocks();
    } else if (state === 'active') {
      this.handleForeground();
    }
    this.changes.emit();
  }

  private handleForeground(): void {
    const { backgroundStart } = this;
    this.backgroundStart = null;
    if (
      this.isEnabled &&
      backgroundStart &&
      isTimeoutExceeded(backgroundStart, this.readClocks())
    ) {
      this.requireAuthentication();
    }
    if (this.isPromptDue) {
      this.isPromptDue = false;
      void this.requestUnlock();
    }
  }

  // The content stays merely covered until it is known that the device has a passcode.
  private requireAuthentication(): void {
    this.isPromptDue = true;
    if (this.status === 'unlocked') {
      this.status = 'covered';
    }
  }

  private setLocked(isLocked: boolean): void {
    // A prompt that is cancelled after releaseLock must not lock the app again.
    this.status = isLocked && this.status !== 'unlocked' ? 'locked' : 'unlocked';
    this.changes.emit();
  }

  private readClocks(): ClockReading {
    const { clock } = this.services;
    return { time: clock.getTime(), monotonicTime: clock.getMonotonicTime() };
  }
}
