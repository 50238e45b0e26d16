import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/domain/calendarDate';
import { i18n } from '@/locales/i18n';
import { createLocale, type Locale } from '@/locales/locale';
import type { DeviceLocale, Language } from '@/locales/types';

import { createRequiredContext } from './createRequiredContext';

const [LocaleContext, useLocale] = createRequiredContext<Locale>('LocaleContext');

export { useLocale };

interface LocaleProviderProps {
  language: Language;
  deviceLocale: DeviceLocale;
  today: CalendarDate;
  children: ReactNode;
}

export function LocaleProvider({
  language,
  deviceLocale,
  today,
  children,
}: LocaleProviderProps): ReactElement {
  const { t } = useTranslation(undefined, { i18n, lng: language });
  const locale = useMemo(
    () => ({ ...createLocale(language, deviceLocale, today), t }),
    [language, deviceLocale, today, t],
  );
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}
