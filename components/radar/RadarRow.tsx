import type { ReactElement } from 'react';

import { TaskListRow } from '@/components/task/TaskListRow';
import { formatDue } from '@/components/task/taskText';
import { Badge } from '@/components/ui/Badge';
import { IconLabel } from '@/components/ui/IconLabel';
import { WaitingRow } from '@/components/waiting/WaitingRow';
import { useLocale } from '@/contexts/LocaleContext';
import type { RadarItem } from '@/domain/radar';

import { describeRisk } from './riskText';

export function RadarRow({ item }: { item: RadarItem }): ReactElement {
  const locale = useLocale();
  const badge = <Badge label={locale.t(`risk.level.${item.risk.level}`)} tone={item.risk.level} />;
  const reason = <IconLabel {...describeRisk(item.risk, locale)} />;

  if (item.type === 'waiting') {
    return (
      <WaitingRow item={item.waitingItem} trailing={badge}>
        {reason}
      </WaitingRow>
    );
  }
  return (
    <TaskListRow task={item.task} subtitle={formatDue(item.task, locale)} trailing={badge}>
      {reason}
    </TaskListRow>
  );
}
