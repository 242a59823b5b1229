import {
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { SheetCoverContext } from '@/components';
import { useOptionalProfile } from '@/features/session/profile';
import { useServices } from '@/services/context';
import { AppLock } from './app-lock';
import { LockScreen } from './lock-screen';

// Longer than the transition in which the router fades out the last screen of an ended session.
const RELEASE_DELAY_MS = 800;

/**
 * At launch, mounts `children` only after the unlock. Later it hides them without unmounting, so
 * that a form or a scan in progress survives.
 */
export function LockGate({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const profile = useOptionalProfile();
  const isSignedIn = profile !== null;
  const isEnabled = profile?.biometric_on ?? false;
  const [lock] = useState(() => new AppLock(services, isEnabled));
  const status = useSyncExternalStore(lock.subscribe, lock.getStatus);
  const isCovered = status !== 'unlocked';
  const isLocked = status === 'locked';

  const [hasUnlocked, setHasUnlocked] = useState(false);
  if (!isCovered && !hasUnlocked) {
    setHasUnlocked(true);
  }

  useEffect(() => lock.observeLifecycle(), [lock]);

  useEffect(() => {
    lock.setEnabled(isEnabled);
    void services.appSwitcher.setPreviewHidden(isEnabled);
  }, [isEnabled, lock, services]);

  useEffect(() => {
    if (isSignedIn) {
      return undefined;
    }
    const timer = setTimeout(() => lock.releaseLock(), RELEASE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isSignedIn, lock]);

  useEffect(() => {
    // iOS keeps an open share sheet above the lock, so its file must be gone.
    if (isLocked && Platform.OS === 'ios') {
      services.fileSharing.deleteTemporaryFiles();
    }
  }, [isLocked, services]);

  useBlockedInput(isLocked);

  const cover = isCovered ? <LockScreen isLocked={isLocked} onUnlock={lock.requestUnlock} /> : null;
  return (
    <SheetCoverContext value={cover}>
      {/* A flattened view would be recreated when aria-hidden changes, and its screens with it. */}
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        {hasUnlocked && children}
      </View>
      {cover && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </SheetCoverContext>
  );
}

/** Keeps the keyboard and Android's back button from reaching the screen below the lock. */
function useBlockedInput(isLocked: boolean): void {
  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
    }
  }, [isLocked]);

  useEffect(() => {
    if (!isLocked || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [isLocked]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
