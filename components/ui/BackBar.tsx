import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, Spacing } from '@/constants/theme';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

/** The header of a pushed screen. `children` are its trailing actions. */
export function BackBar({ children }: { children?: ReactNode }): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useLocale();
  return (
    <Row style={styles.bar}>
      <Touchable aria-label={t('common.back')} onPress={() => navigation.goBack()} style={styles.button}>
        <Icon name="chevron-left" size={24} color="subtext" />
        <AppText preset="button" color="subtext">
          {t('common.back')}
        </AppText>
      </Touchable>
      <Row>{children}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'space-between', marginBottom: -Spacing.sm },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -Spacing.sm,
    paddingRight: Spacing.md,
  },
});
