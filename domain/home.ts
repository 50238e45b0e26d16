import type { CalendarDate } from './calendarDate';
import type { CheckpointsByTask } from './checkpoints';
import { groupInKeyOrder } from './collections';
import type { Checkpoint, Task, WaitingItem } from './records';

const COMING_UP_COUNT = 3;

export interface HomeSections {
  startToday: Task[];
  overdueStart: Task[];
  inProgress: Task[];
  checkpointsToday: { task: Task; checkpoint: Checkpoint }[];
  followUpsDue: WaitingItem[];
  /** Tasks that the workload plan starts today, before their own start date. */
  startEarly: Task[];
  comingUp: Task[];
}

interface HomeInput {
  /** Ordered by due date. */
  openTasks: readonly Task[];
  /** Not received, ordered by expected date. */
  waitingItems: readonly WaitingItem[];
  tasksPlannedToday: readonly Task[];
  checkpointsByTask: CheckpointsByTask;
  today: CalendarDate;
}

export function buildHomeSections(input: HomeInput): HomeSections {
  const { openTasks, waitingItems, tasksPlannedToday, checkpointsByTask, today } = input;
  const sections: HomeSections = {
    startToday: [],
    overdueStart: [],
    inProgress: [],
    checkpointsToday: [],
    followUpsDue: waitingItems.filter((item) => item.expectedDate < today),
    startEarly: tasksPlannedToday.filter((task) => task.status === 'not_started' && task.startBy > today),
    comingUp: [],
  };
  for (const task of openTasks) {
    if (task.startBy === today) sections.startToday.push(task);
    else if (task.status === 'in_progress') sections.inProgress.push(task);
    else if (task.startBy < today) sections.overdueStart.push(task);
    else if (!sections.startEarly.includes(task)) sections.comingUp.push(task);

    for (const checkpoint of checkpointsByTask.get(task.id) ?? []) {
      if (checkpoint.date === today) sections.checkpointsToday.push({ task, checkpoint });
    }
  }
  const nearestGroups = groupInKeyOrder(sections.comingUp, (task) => task.startBy).slice(0, COMING_UP_COUNT);
  return { ...sections, comingUp: nearestGroups.flat().slice(0, COMING_UP_COUNT) };
}
