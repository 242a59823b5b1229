import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useOptionalProfile } from '@/features/session/profile';
import { useSession } from '@/features/session/session-context';
import { getArea, homeByArea } from './areas';

/** The root route, on which the router also falls back when a guard refuses a screen. */
export function HomeRedirect(): ReactElement {
  const area = getArea(useOptionalProfile());
  const { expiry } = useSession();

  if (expiry?.role && !expiry.isAccountDeleted) {
    return <Redirect href={{ pathname: '/sign-in', params: { role: expiry.role } }} withAnchor />;
  }
  return <Redirect href={homeByArea[area]} />;
}
