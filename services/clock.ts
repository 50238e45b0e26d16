import { getCalendars } from 'expo-localization';

import type { Clock } from './types';

export const clock: Clock = {
  getTime: () => Date.now(),
  // expo-localization reads the system on every call; Hermes caches the zone for the life of the process.
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
