import type { ReactElement } from 'react';

import { AppearanceGroup } from '@/components/settings/AppearanceGroup';
import { BackupGroup } from '@/components/settings/BackupGroup';
import { PlanningGroup } from '@/components/settings/PlanningGroup';
import { RemindersGroup } from '@/components/settings/RemindersGroup';
import { BackBar } from '@/components/ui/BackBar';
import { ScreenTitle } from '@/components/ui/Headings';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { LinkRow, SettingsGroup } from '@/components/ui/SettingsRows';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function SettingsScreen(): ReactElement {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  return (
    <Screen header={<BackBar />}>
      <ScrollContent>
        <ScreenTitle title={t('settings.title')} />
        <AppearanceGroup />
        <PlanningGroup />
        <RemindersGroup />
        <BackupGroup />
        <SettingsGroup>
          <LinkRow icon="info" label={t('about.title')} onPress={() => navigation.navigate('About')} />
        </SettingsGroup>
      </ScrollContent>
    </Screen>
  );
}
