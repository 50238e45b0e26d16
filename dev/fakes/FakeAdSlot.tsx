import { AppText } from '@/components/ui/AppText';
import { Radius } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';
import type { AdSlotProps } from '@/services/types';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

/** A placeholder of the size of a standard banner, which loads at once. */
export function FakeAdSlot({ onLoad }: AdSlotProps): ReactElement {
  const styles = useStyles();
  useEffect(onLoad, [onLoad]);
  return (
    <View style={styles.box}>
      <AppText preset="cell" color="subtext">
        AD
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    width: 320,
    maxWidth: '90%',
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.md,
    backgroundColor: colors.subtextTint,
  },
}));
