import { useMemo, type ReactElement } from 'react';

import { AdBanner } from '@/components/home/AdBanner';
import { ExportBanner, RemindersBanner } from '@/components/home/HomeBanners';
import { HomeHeader } from '@/components/home/HomeHeader';
import { getHomeItemKey, listHomeItems, type HomeItem } from '@/components/home/homeItems';
import { HomeListItem } from '@/components/home/HomeListItem';
import { PlanSummaryCard } from '@/components/home/PlanSummaryCard';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { useScreenState } from '@/hooks/useScreenState';
import { selectHomeSections } from '@/store/selectors';

const LIST_HEADER = (
  <>
    <RemindersBanner />
    <ExportBanner />
    <PlanSummaryCard />
  </>
);

function renderItem(item: HomeItem): ReactElement {
  return <HomeListItem item={item} />;
}

export function HomeScreen(): ReactElement {
  const sections = useScreenState(selectHomeSections);
  const items = useMemo(() => listHomeItems(sections), [sections]);
  return (
    <Screen header={<HomeHeader />}>
      <List
        items={items}
        getKey={getHomeItemKey}
        getType={(item) => item.type}
        renderItem={renderItem}
        header={LIST_HEADER}
      />
      <AdBanner />
    </Screen>
  );
}
