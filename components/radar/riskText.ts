import type { IconLabelProps } from '@/components/ui/IconLabel';
import type { Risk } from '@/domain/risk';
import type { Locale } from '@/locales/locale';

const REASON_ICONS: Record<Risk['reason'], IconLabelProps['icon']> = {
  duePassed: 'error',
  startPassed: 'error',
  checkpointMissed: 'outlined-flag',
  startSoon: 'visibility',
  replyLate: 'reply',
  replySoon: 'visibility',
};

function formatReason(risk: Risk, { t, formatDate }: Locale): string {
  if (risk.reason === 'checkpointMissed') {
    const { date, actualPercent: actual, targetPercent: target } = risk.checkpoint;
    if (actual === null) return t('risk.checkpointUnreviewed', { date: formatDate(date, 'short') });
    return t('risk.checkpointBehind', { actual, target });
  }
  if (risk.dayCount === 0 && risk.reason !== 'startPassed' && risk.reason !== 'replyLate') {
    return t(`risk.${risk.reason}Today`);
  }
  return t(`risk.${risk.reason}`, { count: risk.dayCount });
}

export function describeRisk(risk: Risk, locale: Locale): IconLabelProps {
  return { icon: REASON_ICONS[risk.reason], tone: risk.level, text: formatReason(risk, locale) };
}
