import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenTitle, SectionHeader } from '@/components/ui/Headings';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { WaitingCard } from '@/components/waiting/WaitingCard';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppState } from '@/contexts/SessionContext';
import type { CalendarDate } from '@/domain/calendarDate';
import { groupBy } from '@/domain/collections';
import type { WaitingItem } from '@/domain/records';
import { getWaitingGroup, type WaitingGroup } from '@/domain/waiting';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectPendingItems, selectReceivedItems, selectToday } from '@/store/selectors';

const FILTERS = ['waiting', 'received'] as const;

type ListItem = WaitingItem | { group: WaitingGroup; itemCount: number };

/** `items` are ordered by date, so the groups come out in the order overdue, due soon, later. */
function addGroupHeaders(items: readonly WaitingItem[], today: CalendarDate): ListItem[] {
  const groups = groupBy(items, (item) => getWaitingGroup(item, today));
  return [...groups].flatMap(([group, members]) => [{ group, itemCount: members.length }, ...members]);
}

export function WaitingScreen(): ReactElement {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('waiting');
  const today = useAppState(selectToday);
  const pendingCount = useAppState((state) => selectPendingItems(state).length);
  const waitingItems = useAppState(filter === 'waiting' ? selectPendingItems : selectReceivedItems);
  const items = useMemo(() => addGroupHeaders(waitingItems, today), [waitingItems, today]);

  const header = (
    <SegmentedControl
      label={t('tasks.filterLabel')}
      options={FILTERS.map((value) => ({ value, label: t(`waiting.filter.${value}`) }))}
      value={filter}
      onChange={setFilter}
    />
  );

  const empty = (
    <EmptyState
      icon={filter === 'waiting' ? 'hourglass-empty' : 'mark-email-read'}
      title={t(`waiting.empty.${filter}.title`)}
      message={t(`waiting.empty.${filter}.message`)}
    >
      {filter === 'waiting' && (
        <Button
          icon="add"
          label={t('waiting.add')}
          onPress={() => navigation.navigate('WaitingEditor', {})}
        />
      )}
    </EmptyState>
  );

  return (
    <Screen
      header={
        <ScreenTitle title={t('tab.Waiting')} subtitle={t('waiting.subtitle', { count: pendingCount })} />
      }
    >
      <List
        items={items}
        getKey={(item) => ('group' in item ? `group:${item.group}` : item.id)}
        getType={(item) => ('group' in item ? 'header' : 'item')}
        renderItem={(item) =>
          'group' in item ? (
            <SectionHeader title={t(`waiting.group.${item.group}`)} detail={item.itemCount} />
          ) : (
            <WaitingCard item={item} />
          )
        }
        header={header}
        empty={empty}
      />
    </Screen>
  );
}
