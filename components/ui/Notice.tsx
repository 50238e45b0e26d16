import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Radius, Spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Touchable } from './Touchable';

export interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  onPress?: () => void;
}

export function Notice({ tone, icon, title, message, onPress }: NoticeProps): ReactElement {
  const { colors, isHighContrast } = useTheme();
  const Container = onPress ? Touchable : View;
  const outline = isHighContrast && { borderWidth: 2, borderColor: colors[tone] };
  return (
    <Container
      {...(onPress && { onPress })}
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }, outline]}
    >
      <Icon name={icon} color={tone} />
      <Column fill gap={2}>
        <AppText preset="title" color={tone}>
          {title}
        </AppText>
        {message && (
          <AppText preset="caption" color="subtext">
            {message}
          </AppText>
        )}
      </Column>
      {onPress && <Icon name="chevron-right" color={tone} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: Spacing.sm + 2, padding: 14, borderRadius: Radius.lg },
});
