import { useServices } from '@/services/context';

import { getBerlinDate } from './date';

/** Today's calendar date in Europe/Berlin, which is the server's "today" wherever the phone is. */
export function useToday(): string {
  return getBerlinDate(useServices().clock.getTime());
}
