import type { CalendarDate, LocalDateTime } from './calendarDate';
import type { CheckpointsByTask } from './checkpoints';
import { groupInKeyOrder } from './collections';
import type { Task, WaitingItem } from './records';
import { getWaitingRisk, listTaskRisks, RISK_LEVELS, type Risk, type RiskLevel } from './risk';

export type RadarItem = { key: string; risk: Risk; sortDate: CalendarDate; projectId: string | null } & (
  { type: 'task'; task: Task } | { type: 'waiting'; waitingItem: WaitingItem }
);

export type Radar = Record<RiskLevel, RadarItem[]>;

interface RadarInput {
  openTasks: readonly Task[];
  waitingItems: readonly WaitingItem[];
  tasksById: ReadonlyMap<string, Task>;
  checkpointsByTask: CheckpointsByTask;
  now: LocalDateTime;
}

/** Groups the records at risk by their highest level, each group ordered by start or expected date. */
export function buildRadar({
  openTasks,
  waitingItems,
  tasksById,
  checkpointsByTask,
  now,
}: RadarInput): Radar {
  const radar: Radar = { critical: [], high: [], watch: [] };
  for (const task of openTasks) {
    const risk = listTaskRisks(task, checkpointsByTask.get(task.id) ?? [], now)[0];
    if (!risk) continue;
    const { id, startBy, projectId } = task;
    radar[risk.level].push({ type: 'task', key: id, task, risk, sortDate: startBy, projectId });
  }
  for (const waitingItem of waitingItems) {
    const risk = getWaitingRisk(waitingItem, now.date);
    if (!risk) continue;
    const { id, expectedDate, linkedTaskId } = waitingItem;
    radar[risk.level].push({
      type: 'waiting',
      key: `waiting:${id}`,
      waitingItem,
      risk,
      sortDate: expectedDate,
      projectId: linkedTaskId === null ? null : (tasksById.get(linkedTaskId)?.projectId ?? null),
    });
  }
  for (const level of RISK_LEVELS)
    radar[level] = groupInKeyOrder(radar[level], (item) => item.sortDate).flat();
  return radar;
}
