import type { ReactElement, ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppState } from '@/contexts/SessionContext';
import type { WaitingItem } from '@/domain/records';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectProject, selectTask, selectToday } from '@/store/selectors';

import { formatExpected, getWaitingBadge } from './waitingText';

interface WaitingRowProps {
  item: WaitingItem;
  /** Replaces the badge that shows when the reply is expected. */
  trailing?: ReactNode;
  children?: ReactNode;
}

export function WaitingRow({ item, trailing, children }: WaitingRowProps): ReactElement {
  const locale = useLocale();
  const navigation = useAppNavigation();
  const today = useAppState(selectToday);
  const color = useAppState(
    (state) => selectProject(state, selectTask(state, item.linkedTaskId)?.projectId)?.color,
  );
  return (
    <ListRow
      title={item.subject}
      subtitle={formatExpected(item, locale)}
      color={color}
      trailing={trailing ?? <Badge {...getWaitingBadge(item, today, locale)} />}
      onPress={() => navigation.navigate('WaitingEditor', { itemId: item.id })}
    >
      {children}
    </ListRow>
  );
}
