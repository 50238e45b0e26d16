import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppState } from '@/contexts/SessionContext';
import { truncateText } from '@/domain/text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectDeficits, selectPlan } from '@/store/selectors';

import { formatDeficit } from './workloadText';

/** Names the first deficit and leads to the tasks involved. Renders nothing when all work fits. */
export function DeficitNotice(): ReactElement | null {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useAppNavigation();
  const { entries } = useAppState(selectPlan);
  const deficits = useAppState(selectDeficits);
  const first = deficits[0];
  const last = deficits.at(-1);
  if (!first || !last) return null;

  const title = truncateText(entries[first.entryCount - 1]!.task.title);
  const titles = first.entryCount > 1 ? t('common.andMore', { title, count: first.entryCount - 1 }) : title;
  const total =
    last !== first &&
    last.hasUsableDay &&
    t('workload.deficitTotal', { deficit: formatDeficit(last, locale) });

  return (
    <Notice
      tone="critical"
      icon="error-outline"
      title={formatDeficit(first, locale)}
      message={[titles, total].filter(Boolean).join('\n')}
      onPress={() => navigation.navigate('Deficit')}
    />
  );
}
