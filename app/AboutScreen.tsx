import type { ReactElement } from 'react';

import appConfig from '@/app.json';
import { ScheduleIllustration } from '@/components/task/ScheduleIllustration';
import { AppText } from '@/components/ui/AppText';
import { BackBar } from '@/components/ui/BackBar';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/Headings';
import { IconBadge } from '@/components/ui/IconBadge';
import { InfoRow } from '@/components/ui/InfoRow';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import licenses from '@/constants/licenses.json';
import { useLocale } from '@/contexts/LocaleContext';

export function AboutScreen(): ReactElement {
  const { t } = useLocale();
  const header = (
    <>
      <EmptyState
        illustration={<ScheduleIllustration />}
        title={t('about.appName')}
        message={t('about.version', { version: appConfig.expo.version })}
      />
      <Card>
        <SectionHeader title={t('about.privacyTitle')} leading={<IconBadge icon="lock" tone="done" />} />
        <AppText color="subtext">{t('about.privacy')}</AppText>
        <AppText color="subtext">{t('about.privacyBackup')}</AppText>
      </Card>
      <SectionHeader title={t('about.licenses')} />
    </>
  );
  return (
    <Screen header={<BackBar />}>
      <List
        items={licenses}
        getKey={({ name }) => name}
        renderItem={({ name, license, copyright }) => (
          <InfoRow label={name} value={license} caption={copyright} />
        )}
        header={header}
      />
    </Screen>
  );
}
