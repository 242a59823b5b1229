import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** Screens draw their own headers. None is a native modal, which iOS would show above the lock. */
export function StackLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
