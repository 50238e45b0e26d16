import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppState } from '@/contexts/SessionContext';
import { truncateText } from '@/domain/text';
import { findLargestTask } from '@/domain/workloadQueries';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectDeficits, selectPlan } from '@/store/selectors';

import { formatDeficit } from './workloadText';

/** Names the total deficit and leads to the tasks involved. Renders nothing when all work fits. */
export function DeficitNotice(): ReactElement | null {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useAppNavigation();
  const { entries } = useAppState(selectPlan);
  const deficits = useAppState(selectDeficits);
  const first = deficits[0];
  const last = deficits.at(-1);
  if (!first || !last) return null;

  const title = truncateText(findLargestTask(entries.slice(0, last.entryCount)).title);
  const titles = last.entryCount > 1 ? t('common.andMore', { title, count: last.entryCount - 1 }) : title;
  const earliest = first !== last && t('workload.earliestDeficit', { deficit: formatDeficit(first, locale) });

  return (
    <Notice
      tone="critical"
      icon="error-outline"
      title={formatDeficit(last, locale)}
      message={[titles, earliest].filter(Boolean).join('\n')}
      onPress={() => navigation.navigate('Deficit')}
    />
  );
}
