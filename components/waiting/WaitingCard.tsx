import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconLabel } from '@/components/ui/IconLabel';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { Spacing } from '@/constants/theme';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppState } from '@/contexts/SessionContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { WaitingItem } from '@/domain/records';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectTask, selectToday } from '@/store/selectors';

import { WaitingActions } from './WaitingActions';
import { formatExpected, formatHistory, getWaitingBadge } from './waitingText';

export const WaitingCard = memo(function WaitingCard({ item }: { item: WaitingItem }): ReactElement {
  const locale = useLocale();
  const { colors, isCompact } = useTheme();
  const navigation = useAppNavigation();
  const badge = getWaitingBadge(item, useAppState(selectToday), locale);
  const linkedTitle = useAppState((state) => selectTask(state, item.linkedTaskId)?.title);
  const [initial] = item.waitingOn.toUpperCase();

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('WaitingEditor', { itemId: item.id })}
        style={styles.summary}
      >
        <Row gap={Spacing.ms}>
          {!isCompact && (
            <View aria-hidden style={[styles.avatar, { backgroundColor: colors[`${badge.tone}Tint`] }]}>
              {initial ? (
                <AppText preset="title" color={badge.tone}>
                  {initial}
                </AppText>
              ) : (
                <Icon name="person" color={badge.tone} />
              )}
            </View>
          )}
          <Column fill gap={2} style={styles.text}>
            <AppText preset="title" numberOfLines={2}>
              {item.subject}
            </AppText>
            <AppText preset="caption" color="subtext">
              {formatExpected(item, locale)}
            </AppText>
            {isCompact && <Badge {...badge} />}
          </Column>
          {!isCompact && <Badge {...badge} />}
        </Row>
        <Column gap={2}>
          <IconLabel icon="history" text={formatHistory(item, locale)} />
          {linkedTitle && <IconLabel icon="link" text={linkedTitle} numberOfLines={1} />}
        </Column>
      </Touchable>
      <WaitingActions item={item} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 14, gap: 10, marginBottom: Spacing.sm },
  summary: { gap: Spacing.sm },
  avatar: { width: 38, height: 38, alignItems: 'center', justifyContent: 'center', borderRadius: 19 },
  text: { alignItems: 'flex-start' },
});
