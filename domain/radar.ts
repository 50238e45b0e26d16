import type { CalendarDate, LocalDateTime } from './calendarDate';
import type { CheckpointsByTask } from './checkpoints';
import { groupInKeyOrder } from './collections';
import type { Task, WaitingItem } from './records';
import { getWaitingRisk, listTaskRisks, RISK_LEVELS, type Risk, type RiskLevel } from './risk';

export type RadarItem = { key: string; risk: Risk; sortDate: CalendarDate } & (
  { type: 'task'; task: Task } | { type: 'waiting'; waitingItem: WaitingItem }
);

export type Radar = Record<RiskLevel, RadarItem[]>;

interface RadarInput {
  openTasks: readonly Task[];
  waitingItems: readonly WaitingItem[];
  checkpointsByTask: CheckpointsByTask;
  now: LocalDateTime;
}

/** Groups the records at risk by their highest level, each group ordered by start or expected date. */
export function buildRadar({ openTasks, waitingItems, checkpointsByTask, now }: RadarInput): Radar {
  const radar: Radar = { critical: [], high: [], watch: [] };
  for (const task of openTasks) {
    const risk = listTaskRisks(task, checkpointsByTask.get(task.id) ?? [], now)[0];
    if (risk) radar[risk.level].push({ type: 'task', key: task.id, task, risk, sortDate: task.startBy });
  }
  for (const waitingItem of waitingItems) {
    const risk = getWaitingRisk(waitingItem, now.date);
    if (!risk) continue;
    const { id, expectedDate } = waitingItem;
    radar[risk.level].push({
      type: 'waiting',
      key: `waiting:${id}`,
      waitingItem,
      risk,
      sortDate: expectedDate,
    });
  }
  for (const level of RISK_LEVELS)
    radar[level] = groupInKeyOrder(radar[level], (item) => item.sortDate).flat();
  return radar;
}

/** A waiting item takes the project of its linked task. */
export function getRadarProjectId(item: RadarItem, tasksById: ReadonlyMap<string, Task>): string | null {
  const task = item.type === 'task' ? item.task : tasksById.get(item.waitingItem.linkedTaskId ?? '');
  return task?.projectId ?? null;
}
