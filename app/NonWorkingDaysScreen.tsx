import type { ReactElement } from 'react';

import { NonWorkingRangeSheet } from '@/components/settings/NonWorkingRangeSheet';
import { useSettings } from '@/components/settings/useSettings';
import { BackBar } from '@/components/ui/BackBar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenTitle, SectionHeader } from '@/components/ui/Headings';
import { InfoRow } from '@/components/ui/InfoRow';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SettingsGroup, SwitchRow } from '@/components/ui/SettingsRows';
import { useLocale } from '@/contexts/LocaleContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useAppState } from '@/contexts/SessionContext';
import { countDays, type CalendarDate } from '@/domain/calendarDate';
import { compareStrings } from '@/domain/collections';
import { KOREAN_HOLIDAYS, LAST_HOLIDAY_YEAR } from '@/domain/holidays';
import type { NonWorkingRange } from '@/domain/records';
import { formatHolidayNames } from '@/locales/holidayNames';
import { selectToday } from '@/store/selectors';

type ListItem =
  | { type: 'header'; id: 'own' | 'holidays' }
  | { type: 'range'; id: string; range: NonWorkingRange }
  | { type: 'holiday'; id: CalendarDate; names: readonly string[] };

function addHeader(id: 'own' | 'holidays', items: ListItem[]): ListItem[] {
  return items.length > 0 ? [{ type: 'header', id }, ...items] : [];
}

export function NonWorkingDaysScreen(): ReactElement {
  const { t, language, formatDate } = useLocale();
  const showOverlay = useOverlay();
  const [{ skipKoreanHolidays }, changeSettings] = useSettings();
  const today = useAppState(selectToday);
  const ranges = useAppState((state) => state.data.nonWorkingDays);
  const openEditor = (range?: NonWorkingRange): void =>
    void showOverlay(() => <NonWorkingRangeSheet range={range} />);

  const rangeItems = [...ranges.values()]
    .sort((first, second) => compareStrings(first.startDate, second.startDate))
    .map((range): ListItem => ({ type: 'range', id: range.id, range }));
  const holidayItems = [...KOREAN_HOLIDAYS]
    .filter(([date]) => skipKoreanHolidays && date >= today)
    .map(([date, names]): ListItem => ({ type: 'holiday', id: date, names }));

  function renderItem(item: ListItem): ReactElement {
    if (item.type === 'header') return <SectionHeader title={t(`daysOff.${item.id}`)} />;
    if (item.type === 'holiday')
      return <InfoRow label={formatHolidayNames(item.names, language)} value={formatDate(item.id)} />;
    const { label, startDate, endDate } = item.range;
    return (
      <ListRow
        title={label || t('workload.dayOff')}
        subtitle={
          startDate === endDate ? formatDate(startDate) : `${formatDate(startDate)} – ${formatDate(endDate)}`
        }
        trailing={
          <Badge tone="subtext" label={t('daysOff.dayCount', { count: countDays(startDate, endDate) + 1 })} />
        }
        onPress={() => openEditor(item.range)}
      />
    );
  }

  const header = (
    <>
      <ScreenTitle title={t('daysOff.title')} subtitle={t('daysOff.subtitle')} />
      <SettingsGroup>
        <SwitchRow
          icon="flag"
          label={t('daysOff.koreanHolidays')}
          caption={t('daysOff.koreanHolidaysCaption', { year: LAST_HOLIDAY_YEAR })}
          isOn={skipKoreanHolidays}
          onChange={(isOn) => changeSettings({ skipKoreanHolidays: isOn })}
        />
      </SettingsGroup>
    </>
  );

  return (
    <Screen
      header={<BackBar />}
      footer={<Button icon="add" label={t('daysOff.add')} onPress={() => openEditor()} />}
    >
      <List
        items={[...addHeader('own', rangeItems), ...addHeader('holidays', holidayItems)]}
        getKey={({ type, id }) => `${type}:${id}`}
        getType={({ type }) => type}
        renderItem={renderItem}
        header={header}
        empty={
          <EmptyState
            icon="beach-access"
            title={t('daysOff.emptyTitle')}
            message={t('daysOff.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
