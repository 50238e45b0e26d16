import { useLocale } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { toLocalDateTime } from '@/domain/timeZone';

/** The returned function formats epoch milliseconds as a date and time in the device's zone. */
export function useInstantFormatter(): (instant: number) => string {
  const { clock } = useServices();
  const { formatDate, formatTime } = useLocale();
  return (instant) => {
    const { date, time } = toLocalDateTime(instant, clock.getTimeZone());
    return `${formatDate(date)} ${formatTime(time)}`;
  };
}
