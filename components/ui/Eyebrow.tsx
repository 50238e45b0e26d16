import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { AppText } from './AppText';

/** A small upper-case label above a field, a group or a value. */
export function Eyebrow({ text, color = 'subtext' }: { text: string; color?: ColorName }): ReactElement {
  return (
    <AppText preset="label" color={color} style={styles.text}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { textTransform: 'uppercase', letterSpacing: 0.4 },
});
