import { SOON_DAY_COUNT } from '@/constants/limits';

import { countDays, type CalendarDate, type LocalDateTime } from './calendarDate';
import { isMissed } from './checkpoints';
import type { Checkpoint, Task, WaitingItem } from './records';
import { isOpen, isPastDue } from './task';

/** From highest to lowest. A record without a risk has the level "none". */
export const RISK_LEVELS = ['critical', 'high', 'watch'] as const;

export type RiskLevel = (typeof RISK_LEVELS)[number];

export type Risk = { level: RiskLevel } & (
  | { reason: 'duePassed' | 'startPassed' | 'startSoon' | 'replyLate' | 'replySoon'; dayCount: number }
  | { reason: 'checkpointMissed'; checkpoint: Checkpoint }
);

/** Lists every risk of the task, highest level first. */
export function listTaskRisks(task: Task, checkpoints: readonly Checkpoint[], now: LocalDateTime): Risk[] {
  if (!isOpen(task)) return [];
  const risks: Risk[] = [];
  const daysUntilStart = countDays(now.date, task.startBy);

  if (isPastDue(task, now)) {
    risks.push({ level: 'critical', reason: 'duePassed', dayCount: countDays(task.dueDate, now.date) });
  }
  if (daysUntilStart < 0 && task.status === 'not_started') {
    const level = -daysUntilStart > SOON_DAY_COUNT ? 'critical' : 'high';
    risks.push({ level, reason: 'startPassed', dayCount: -daysUntilStart });
  }
  for (const checkpoint of checkpoints) {
    if (isMissed(checkpoint, now.date)) risks.push({ level: 'high', reason: 'checkpointMissed', checkpoint });
  }
  if (daysUntilStart >= 0 && daysUntilStart <= SOON_DAY_COUNT) {
    risks.push({ level: 'watch', reason: 'startSoon', dayCount: daysUntilStart });
  }
  return risks;
}

export function getWaitingRisk(item: WaitingItem, today: CalendarDate): Risk | null {
  if (item.status === 'received') return null;
  const daysUntilReply = countDays(today, item.expectedDate);
  if (daysUntilReply < 0) return { level: 'high', reason: 'replyLate', dayCount: -daysUntilReply };
  if (daysUntilReply <= SOON_DAY_COUNT)
    return { level: 'watch', reason: 'replySoon', dayCount: daysUntilReply };
  return null;
}
