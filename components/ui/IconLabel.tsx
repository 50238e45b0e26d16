import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/theme';
import { getTextStyle, useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface IconLabelProps {
  icon: IconName;
  text: string;
  tone?: Tone;
  numberOfLines?: number;
}

/** A small icon before a line of text. Any tone other than the neutral one is bold. */
export function IconLabel({ icon, text, tone = 'subtext', numberOfLines }: IconLabelProps): ReactElement {
  const { lineHeight } = getTextStyle('caption', useTheme());
  return (
    <View style={styles.row}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon name={icon} size={15} color={tone} />
      </View>
      <AppText
        preset={tone === 'subtext' ? 'caption' : 'captionBold'}
        color={tone}
        numberOfLines={numberOfLines}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 5 },
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
