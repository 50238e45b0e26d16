import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ScreenTitle } from '@/components/ui/Headings';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppState } from '@/contexts/SessionContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCommands } from '@/hooks/useCommands';
import { updateSettings } from '@/store/commands/settings';
import { selectToday } from '@/store/selectors';

export function HomeHeader(): ReactElement {
  const { t, language, formatDate } = useLocale();
  const { isCompact } = useTheme();
  const navigation = useAppNavigation();
  const { run } = useCommands();
  const today = useAppState(selectToday);

  return (
    <Row>
      <Column fill>
        <AppText preset="overline" color="subtext">
          {formatDate(today, isCompact ? 'standard' : 'full')}
        </AppText>
        <ScreenTitle title={t('common.today')} />
      </Column>
      <IconButton
        icon="language"
        caption={language.toUpperCase()}
        label={t('home.switchLanguage')}
        onPress={() => run(updateSettings({ language: language === 'ko' ? 'en' : 'ko' }))}
      />
      <IconButton
        icon="settings"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
}
