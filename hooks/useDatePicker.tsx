import { LIMITS } from '@/constants/limits';
import { useOverlay } from '@/contexts/OverlayContext';
import { useServices } from '@/contexts/ServicesContext';
import { clampDate } from '@/domain/calendarDate';
import type { DatePickerRequest } from '@/services/types';

type PickRequest = Pick<DatePickerRequest, 'mode' | 'title' | 'value'> & Partial<DatePickerRequest>;

/** The returned function resolves to the chosen date or time, or undefined when the user cancels. */
export function useDatePicker(): (request: PickRequest) => Promise<string | undefined> {
  const { DatePicker } = useServices();
  const showOverlay = useOverlay();

  return ({ mode, title, value, minDate = LIMITS.minDate, maxDate = LIMITS.maxDate }) =>
    showOverlay<string>((close) => (
      <DatePicker
        mode={mode}
        title={title}
        value={mode === 'date' ? clampDate(value, minDate, maxDate) : value}
        minDate={minDate}
        maxDate={maxDate}
        onConfirm={close}
        onCancel={() => close()}
      />
    ));
}
