import { toDayIndex, type CalendarDate } from './calendarDate';
import type { WorkCalendar } from './workCalendar';
import { UNITS_PER_HOUR, type WorkloadPlan } from './workload';

export interface ForecastDeficit {
  dayIndex: number;
  deficitHours: number;
  /** The due date that is missed by the most hours. */
  dueDate: CalendarDate;
}

/**
 * Lists the days from firstDayIndex on which the plan would report a deficit if no more progress were recorded.
 *
 * A day has a deficit when, for some entry that is not yet past due, the work up to that entry exceeds the
 * capacity from that day to the entry's last usable slot. Prefix sums and a suffix maximum answer this for
 * every day in one pass, so no day is planned again.
 */
export function forecastDeficits(
  { entries }: WorkloadPlan,
  calendar: WorkCalendar,
  today: CalendarDate,
  firstDayIndex: number,
): ForecastDeficit[] {
  const slotUnits = calendar.focusHoursPerDay * UNITS_PER_HOUR;
  let totalUnits = 0;
  const rows = entries.map(({ task, remainingUnits, lastUsableSlot }) => {
    const unitsBefore = totalUnits;
    totalUnits += remainingUnits;
    const excessUnits = totalUnits - (lastUsableSlot + 1) * slotUnits;
    return { dueDate: task.dueDate, unitsBefore, maxExcessUnits: excessUnits, maxExcessDate: task.dueDate };
  });
  for (let index = rows.length - 2; index >= 0; index--) {
    const row = rows[index]!;
    const nextRow = rows[index + 1]!;
    if (nextRow.maxExcessUnits > row.maxExcessUnits) {
      row.maxExcessUnits = nextRow.maxExcessUnits;
      row.maxExcessDate = nextRow.maxExcessDate;
    }
  }

  let slot = 0;
  for (let dayIndex = firstDayIndex; dayIndex < toDayIndex(today); dayIndex++) {
    if (calendar.isWorkDay(dayIndex)) slot--;
  }

  const deficits: ForecastDeficit[] = [];
  let dayIndex = firstDayIndex;
  for (const { dueDate, unitsBefore, maxExcessUnits, maxExcessDate } of rows) {
    for (const dueIndex = toDayIndex(dueDate); dayIndex <= dueIndex; dayIndex++) {
      const deficitHours = (maxExcessUnits - unitsBefore + slot * slotUnits) / UNITS_PER_HOUR;
      if (deficitHours > 0) deficits.push({ dayIndex, deficitHours, dueDate: maxExcessDate });
      if (calendar.isWorkDay(dayIndex)) slot++;
    }
  }
  return deficits;
}
