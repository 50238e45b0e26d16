import { createReminderId } from '@/domain/reminders';

import type { Command } from '../draft';

const REMINDER_KINDS = [
  ['tasks', 'start'],
  ['checkpoints', 'checkpoint'],
  ['waitingItems', 'followUp'],
] as const;

/** Sets notificationId on the records whose reminder is in scheduledIds, and clears it on all others. */
export function setNotificationIds(scheduledIds: ReadonlySet<string>): Command {
  return (draft) => {
    for (const [table, kind] of REMINDER_KINDS) {
      for (const record of draft.data[table].values()) {
        if (record.notificationId !== null && !scheduledIds.has(record.notificationId)) {
          draft.put(table, { ...record, notificationId: null });
        }
      }
      const prefix = createReminderId(kind, '');
      for (const notificationId of scheduledIds) {
        const record =
          notificationId.startsWith(prefix) && draft.data[table].get(notificationId.slice(prefix.length));
        if (record && record.notificationId !== notificationId)
          draft.put(table, { ...record, notificationId });
      }
    }
  };
}
