import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Spacing } from '@/constants/theme';
import { useLocale } from '@/contexts/LocaleContext';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { IconButton } from './IconButton';
import { Column } from './Stack';

interface BannerProps {
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
  onDismiss: () => void;
}

export function Banner({
  icon,
  title,
  message,
  actionLabel,
  onAction,
  onDismiss,
}: BannerProps): ReactElement {
  const { t } = useLocale();
  const { isCompact } = useTheme();
  return (
    <Card style={styles.card}>
      {!isCompact && <IconBadge icon={icon} size={40} />}
      <Column fill gap={2} style={styles.content}>
        <AppText preset="title">{title}</AppText>
        <AppText preset="caption" color="subtext">
          {message}
        </AppText>
        <Button size="pill" label={actionLabel} onPress={onAction} />
      </Column>
      <View style={styles.dismiss}>
        <IconButton variant="plain" icon="close" label={t('common.dismiss', { title })} onPress={onDismiss} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingBottom: Spacing.sm },
  content: { alignItems: 'flex-start' },
  dismiss: { margin: -Spacing.ms, marginLeft: -Spacing.md },
});
