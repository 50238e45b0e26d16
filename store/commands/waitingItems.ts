import type { CalendarDate } from '@/domain/calendarDate';
import type { WaitingFormValues } from '@/domain/forms';

import type { Command } from '../draft';

export function saveWaitingItem(itemId: string, values: WaitingFormValues): Command {
  return (draft) => {
    if (draft.data.waitingItems.has(itemId)) {
      draft.update('waitingItems', itemId, values);
      return;
    }
    draft.put('waitingItems', {
      id: itemId,
      ...values,
      status: 'waiting',
      followUpCount: 0,
      receivedAt: null,
      notificationId: null,
      createdAt: draft.context.timestamp,
      updatedAt: draft.context.timestamp,
    });
  };
}

export function recordFollowUp(itemId: string, expectedDate: CalendarDate): Command {
  return (draft) => {
    const followUpCount = draft.get('waitingItems', itemId).followUpCount + 1;
    draft.update('waitingItems', itemId, { status: 'followed_up', followUpCount, expectedDate });
  };
}

export function markReceived(itemId: string): Command {
  return (draft) => {
    if (draft.get('waitingItems', itemId).status === 'received') return;
    draft.update('waitingItems', itemId, { status: 'received', receivedAt: draft.context.timestamp });
  };
}

export function reopenWaitingItem(itemId: string): Command {
  return (draft) => {
    const status = draft.get('waitingItems', itemId).followUpCount > 0 ? 'followed_up' : 'waiting';
    draft.update('waitingItems', itemId, { status, receivedAt: null });
  };
}

export function deleteWaitingItem(itemId: string): Command {
  return (draft) => draft.delete('waitingItems', itemId);
}
