import type { ReactElement } from 'react';

import { IconLabel } from '@/components/ui/IconLabel';
import { WaitingRow } from '@/components/waiting/WaitingRow';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppState } from '@/contexts/SessionContext';
import type { Task, WaitingItem } from '@/domain/records';
import { isOpen } from '@/domain/task';
import { selectToday } from '@/store/selectors';

export function LinkedWaitingRow({ task, item }: { task: Task; item: WaitingItem }): ReactElement {
  const { t } = useLocale();
  const isOverdue = item.expectedDate < useAppState(selectToday);
  const canDelayTask =
    isOpen(task) && item.status !== 'received' && (isOverdue || item.expectedDate > task.startBy);
  return (
    <WaitingRow item={item}>
      {canDelayTask && (
        <IconLabel
          icon="warning-amber"
          tone="high"
          text={t(isOverdue ? 'task.replyOverdue' : 'task.replyAfterStart')}
        />
      )}
    </WaitingRow>
  );
}
