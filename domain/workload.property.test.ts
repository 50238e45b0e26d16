import * as fc from 'fast-check';

import { buildTask, createCalendar, TODAY } from '@/test/records';

import { addDays, listDates, toDayIndex } from './calendarDate';
import { sumBy } from './collections';
import { forecastDeficits } from './deficitForecast';
import type { Task } from './records';
import type { WorkCalendar } from './workCalendar';
import { planWorkload, type WorkloadPlan } from './workload';
import { listDeficits } from './workloadQueries';

const DAY_COUNT = 45;
const DATES = listDates(TODAY, DAY_COUNT);
const RUNS = { numRuns: 400 };

const scenario = fc
  .record({
    focusHoursPerDay: fc.integer({ min: 1, max: 8 }),
    countWeekends: fc.boolean(),
    skipKoreanHolidays: fc.boolean(),
    offsetsOff: fc.array(fc.nat(DAY_COUNT - 1), { maxLength: 4 }),
    tasks: fc.array(
      fc.record({
        dueDate: fc.constantFrom(...DATES),
        dueTime: fc.constantFrom(null, '09:00', '12:00'),
        effortHours: fc.integer({ min: 1, max: 50 }).map((halfHours) => halfHours / 2),
        bufferDays: fc.nat(4),
        progressPercent: fc.oneof(fc.constant(0), fc.nat(100)),
      }),
      { minLength: 1, maxLength: 8 },
    ),
  })
  .map((values) => {
    const ranges = values.offsetsOff.map((offset) => ({ startDate: DATES[offset], endDate: DATES[offset] }));
    const calendar = createCalendar(values, ranges);
    const tasks = values.tasks.map((task, index) => buildTask({ ...task, id: `task${index}` }, calendar));
    return { calendar, tasks, plan: planOn(TODAY, tasks, calendar) };
  });

function planOn(date: string, tasks: Task[], calendar: WorkCalendar) {
  return planWorkload(tasks, calendar, { date, time: '08:00' });
}

const toUnits = (hours: number) => Math.round(hours * 200);
const getRemainingUnits = (task: Task) => task.effortHours * 2 * (100 - task.progressPercent);

function listUsableDates(task: Task, calendar: WorkCalendar) {
  const lastDate = task.dueTime === '09:00' ? addDays(task.dueDate, -1) : task.dueDate;
  return DATES.filter((date) => date <= lastDate && calendar.isWorkDay(toDayIndex(date)));
}

function listBufferedDates(task: Task, calendar: WorkCalendar) {
  const dates = listUsableDates(task, calendar).filter((date) => date < task.dueDate);
  return dates.slice(0, Math.max(0, dates.length - task.bufferDays));
}

/** Hall's condition over every subset of tasks, which shares no logic with the planner. */
function isFeasible(tasks: Task[], calendar: WorkCalendar, listAllowedDates: typeof listUsableDates) {
  const allowedDates = tasks.map((task) => listAllowedDates(task, calendar));
  return Array.from({ length: 2 ** tasks.length }).every((_, mask) => {
    const isMember = (_item: unknown, index: number) => mask & (1 << index);
    const dayCount = new Set(allowedDates.filter(isMember).flat()).size;
    return sumBy(tasks.filter(isMember), getRemainingUnits) <= dayCount * toUnits(calendar.focusHoursPerDay);
  });
}

function listAllocations(plan: WorkloadPlan) {
  return [...plan.allocationsByDate].flatMap(([date, allocations]) =>
    allocations.map(({ task, hours }) => ({ date, task, units: toUnits(hours) })),
  );
}

function getUnitsOn(plan: WorkloadPlan, date: string) {
  return sumBy(plan.allocationsByDate.get(date) ?? [], ({ hours }) => toUnits(hours));
}

function assertForAll(
  assertion: (values: { calendar: WorkCalendar; tasks: Task[]; plan: WorkloadPlan }) => void,
) {
  fc.assert(fc.property(scenario, assertion), RUNS);
}

test('no day exceeds the daily focus hours', () => {
  assertForAll(({ plan, calendar }) => {
    expect(DATES.filter((date) => getUnitsOn(plan, date) > toUnits(calendar.focusHoursPerDay))).toEqual([]);
  });
});

test('every remaining hour is placed once or reported as a deficit', () => {
  assertForAll(({ plan, tasks }) => {
    for (const task of tasks) {
      const placedUnits = sumBy(
        listAllocations(plan).filter((item) => item.task === task),
        ({ units }) => units,
      );
      const deficitUnits = plan.entries.find((entry) => entry.task === task)?.deficitUnits ?? 0;
      expect(placedUnits + deficitUnits).toBe(getRemainingUnits(task));
    }
  });
});

test('work is placed only on usable days', () => {
  assertForAll(({ plan, calendar }) => {
    expect(
      listAllocations(plan).filter(({ task, date }) => !listUsableDates(task, calendar).includes(date)),
    ).toEqual([]);
  });
});

test('no work could move to a later day without using more buffer', () => {
  assertForAll(({ plan, calendar }) => {
    for (const { task, date } of listAllocations(plan)) {
      const laterDates = listBufferedDates(task, calendar).filter((other) => other > date);
      expect(
        laterDates.filter((other) => getUnitsOn(plan, other) < toUnits(calendar.focusHoursPerDay)),
      ).toEqual([]);
    }
  });
});

test('a lone task without progress starts on its startBy', () => {
  assertForAll(({ tasks, calendar }) => {
    const task = { ...tasks[0], progressPercent: 0 };
    fc.pre(task.startBy >= TODAY);
    expect(planOn(TODAY, [task], calendar).entries[0].recommendedStartDate).toBe(task.startBy);
  });
});

test('all buffers are kept when they all fit', () => {
  assertForAll(({ plan, tasks, calendar }) => {
    fc.pre(isFeasible(tasks, calendar, listBufferedDates));
    expect(
      listAllocations(plan).filter(({ task, date }) => !listBufferedDates(task, calendar).includes(date)),
    ).toEqual([]);
  });
});

test('no due day is used when all due days can be avoided', () => {
  assertForAll(({ plan, tasks, calendar }) => {
    fc.pre(isFeasible(tasks, calendar, (task) => listBufferedDates({ ...task, bufferDays: 0 }, calendar)));
    expect(listAllocations(plan).filter(({ task, date }) => date === task.dueDate)).toEqual([]);
  });
});

test('a deficit is reported exactly when no schedule meets every due date', () => {
  assertForAll(({ plan, tasks, calendar }) => {
    expect(listDeficits(plan).length === 0).toBe(isFeasible(tasks, calendar, listUsableDates));
  });
});

test('the order of the tasks does not change the plan', () => {
  assertForAll(({ plan, tasks, calendar }) => {
    expect(planOn(TODAY, [...tasks].reverse(), calendar)).toEqual(plan);
  });
});

test('a user who follows the plan each day is never late when no deficit was reported', () => {
  assertForAll(({ plan, tasks, calendar }) => {
    fc.pre(listDeficits(plan).length === 0);
    const remainingUnits = new Map(tasks.map((task) => [task.id, getRemainingUnits(task)]));
    for (const date of DATES) {
      const openTasks = tasks
        .filter(({ id }) => remainingUnits.get(id)! > 0)
        .map((task) => ({ ...task, effortHours: remainingUnits.get(task.id)! / 200, progressPercent: 0 }));
      for (const { task, hours } of planOn(date, openTasks, calendar).allocationsByDate.get(date) ?? []) {
        remainingUnits.set(task.id, remainingUnits.get(task.id)! - toUnits(hours));
      }
    }
    // A task that is past due is no longer planned, so a late task would have units left.
    expect([...remainingUnits.values()].filter((units) => units !== 0)).toEqual([]);
  });
});

test('the deficit forecast equals planning again on each day', () => {
  assertForAll(({ plan, tasks, calendar }) => {
    const forecast = forecastDeficits(plan, calendar, TODAY, toDayIndex(TODAY));
    const replanned = DATES.filter((date) => listDeficits(planOn(date, tasks, calendar)).length > 0);
    expect(forecast.map(({ dayIndex }) => dayIndex)).toEqual(replanned.map(toDayIndex));
  });
});
