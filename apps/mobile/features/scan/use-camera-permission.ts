import { useEffect, useState } from 'react';
import { useServices } from '@/services/context';

/** Asks for the permission. Returns null until the user has answered. */
export function useCameraPermission(): boolean | null {
  const { appLifecycle, camera } = useServices();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    camera.requestPermission().then(setIsGranted, () => setIsGranted(false));
  }, [camera]);

  // The user may come back from the system settings with the permission granted.
  useEffect(() => {
    if (isGranted !== false) {
      return undefined;
    }
    return appLifecycle.subscribe((state) => {
      if (state === 'active') {
        void camera.hasPermission().then(setIsGranted);
      }
    });
  }, [appLifecycle, camera, isGranted]);

  return isGranted;
}
