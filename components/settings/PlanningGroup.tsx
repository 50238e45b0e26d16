import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ControlRow, LinkRow, SettingsGroup, SwitchRow } from '@/components/ui/SettingsRows';
import { Stepper } from '@/components/ui/Stepper';
import { FOCUS_HOURS_RANGE } from '@/constants/limits';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppState } from '@/contexts/SessionContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { useSettings } from './useSettings';

export function PlanningGroup(): ReactElement {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const [settings, changeSettings] = useSettings();
  const rangeCount = useAppState((state) => state.data.nonWorkingDays.size);
  const projectCount = useAppState((state) => state.data.projects.size);
  return (
    <SettingsGroup title={t('settings.planning')}>
      <ControlRow icon="timer" label={t('settings.focusHours')}>
        <Stepper
          label={t('settings.focusHours')}
          value={settings.focusHoursPerDay}
          range={FOCUS_HOURS_RANGE}
          onChange={(focusHoursPerDay) => changeSettings({ focusHoursPerDay })}
        >
          <AppText aria-live="polite" preset="title" style={styles.hours}>
            {settings.focusHoursPerDay}
          </AppText>
        </Stepper>
      </ControlRow>
      <SwitchRow
        icon="weekend"
        label={t('settings.countWeekends')}
        isOn={settings.countWeekends}
        onChange={(countWeekends) => changeSettings({ countWeekends })}
      />
      <LinkRow
        icon="event-busy"
        label={t('daysOff.title')}
        value={rangeCount || undefined}
        onPress={() => navigation.navigate('NonWorkingDays')}
      />
      <LinkRow
        icon="folder"
        label={t('project.title')}
        value={projectCount || undefined}
        onPress={() => navigation.navigate('Projects')}
      />
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  hours: { minWidth: 32, textAlign: 'center' },
});
