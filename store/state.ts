import type { LocalDateTime } from '@/domain/calendarDate';
import type { Dataset } from '@/domain/dataset';
import { toLocalDateTime } from '@/domain/timeZone';
import type { DeviceLocale } from '@/locales/types';
import type { PermissionStatus, Services } from '@/services/types';

/** The values read from the device. They are read again on foreground and every minute. */
export interface Environment {
  now: LocalDateTime;
  timeZone: string;
  deviceLocale: DeviceLocale;
  fontScale: number;
}

export interface AppState extends Environment {
  data: Dataset;
  /** False for a moment after launch, while `data` lacks the done and archived tasks. */
  hasClosedTasks: boolean;
  /** Null until it has been read from the system. */
  permission: PermissionStatus | null;
}

export function readEnvironment({ clock, device }: Services): Environment {
  const timeZone = clock.getTimeZone();
  return {
    now: toLocalDateTime(clock.getTime(), timeZone),
    timeZone,
    deviceLocale: device.getLocale(),
    fontScale: device.getFontScale(),
  };
}
