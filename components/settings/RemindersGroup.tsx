import type { ReactElement } from 'react';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { LinkRow, SettingsGroup, SwitchRow } from '@/components/ui/SettingsRows';
import { useLocale } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAppState, useSession } from '@/contexts/SessionContext';
import { useDatePicker } from '@/hooks/useDatePicker';
import { useDeviceAction } from '@/hooks/useDeviceAction';
import { selectAreRemindersOff } from '@/store/selectors';

import { useSettings } from './useSettings';

export function RemindersGroup(): ReactElement {
  const { t, formatTime } = useLocale();
  const { reminders } = useSession();
  const { openAppSettings, openExactAlarmSettings } = useServices().systemSettings;
  const [settings, changeSettings] = useSettings();
  const pickValue = useDatePicker();
  const runDeviceAction = useDeviceAction();
  const isGranted = useAppState((state) => state.permission === 'granted');
  const isOff = useAppState(selectAreRemindersOff);
  // iOS lists an app under Notifications only after the app has asked once.
  const shouldAsk = !isGranted && !isOff;

  function getStatusBadge(): BadgeProps {
    if (isGranted) return { label: t('settings.notificationsOn'), tone: 'done' };
    if (isOff) return { label: t('settings.notificationsOff'), tone: 'critical' };
    return { label: t('settings.notificationsNotAsked'), tone: 'subtext' };
  }

  const pickReminderTime = async (): Promise<void> => {
    const reminderTime = await pickValue({
      mode: 'time',
      title: t('settings.reminderTime'),
      value: settings.reminderTime,
    });
    if (reminderTime) changeSettings({ reminderTime });
  };

  return (
    <SettingsGroup title={t('settings.reminders')}>
      <LinkRow
        icon="alarm"
        label={t('settings.reminderTime')}
        value={formatTime(settings.reminderTime)}
        onPress={pickReminderTime}
      />
      <SwitchRow
        icon="summarize"
        label={t('settings.dailySummary')}
        caption={t('settings.dailySummaryCaption')}
        isOn={settings.dailySummary}
        onChange={(dailySummary) => changeSettings({ dailySummary })}
      />
      <LinkRow
        icon="notifications"
        label={t('settings.notifications')}
        value={<Badge {...getStatusBadge()} />}
        trailingIcon={shouldAsk ? 'chevron-right' : 'open-in-new'}
        onPress={() => runDeviceAction(shouldAsk ? () => reminders.requestPermission() : openAppSettings)}
      />
      {openExactAlarmSettings && (
        <LinkRow
          icon="alarm-on"
          label={t('settings.exactAlarms')}
          caption={t('settings.exactAlarmsCaption')}
          trailingIcon="open-in-new"
          onPress={() => runDeviceAction(openExactAlarmSettings)}
        />
      )}
    </SettingsGroup>
  );
}
