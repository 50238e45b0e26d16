import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ControlRow, SettingsGroup, SwitchRow } from '@/components/ui/SettingsRows';
import { Spacing } from '@/constants/theme';
import { useLocale } from '@/contexts/LocaleContext';

import { useSettings } from './useSettings';

const THEMES = ['system', 'light', 'dark'] as const;
const TEXT_SIZES = ['s', 'm', 'l'] as const;
const LANGUAGES = ['ko', 'en'] as const;

export function AppearanceGroup(): ReactElement {
  const { t } = useLocale();
  const [settings, changeSettings] = useSettings();
  return (
    <SettingsGroup title={t('settings.appearance')}>
      <View style={styles.theme}>
        <SegmentedControl
          label={t('settings.theme')}
          options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={settings.theme}
          onChange={(theme) => changeSettings({ theme })}
        />
      </View>
      <SwitchRow
        icon="contrast"
        label={t('settings.highContrast')}
        isOn={settings.highContrast}
        onChange={(highContrast) => changeSettings({ highContrast })}
      />
      <ControlRow icon="format-size" label={t('settings.textSize')}>
        <SegmentedControl
          label={t('settings.textSize')}
          options={TEXT_SIZES.map((value) => ({ value, label: t(`settings.textSizes.${value}`) }))}
          value={settings.textSize}
          onChange={(textSize) => changeSettings({ textSize })}
        />
      </ControlRow>
      <ControlRow icon="language" label={t('settings.language')}>
        <SegmentedControl
          label={t('settings.language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
          value={settings.language}
          onChange={(language) => changeSettings({ language })}
        />
      </ControlRow>
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  theme: { paddingVertical: Spacing.ms },
});
