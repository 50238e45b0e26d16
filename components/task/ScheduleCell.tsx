import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { createStyles } from '@/contexts/ThemeContext';
import type { ScheduleDay } from '@/domain/startDate';

const FOREGROUNDS = { work: 'onAccent', buffer: 'accent', due: 'background' } as const;

interface ScheduleCellProps {
  kind: ScheduleDay['kind'];
  text?: string;
  icon?: IconName;
  isToday?: boolean;
  style: StyleProp<ViewStyle>;
}

/** Solid for work, dashed for buffer and dark for the due day, with a ring on today. */
export function ScheduleCell({ kind, text, icon, isToday = false, style }: ScheduleCellProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.cell, styles[kind], isToday && styles.today, style]}>
      {icon && <Icon name={icon} size={16} color={FOREGROUNDS[kind]} />}
      {text && (
        <AppText preset="cell" color={FOREGROUNDS[kind]} numberOfLines={1}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, borderWidth }) => ({
  cell: { alignItems: 'center', justifyContent: 'center', borderRadius: 9 },
  work: { backgroundColor: colors.accent },
  buffer: { backgroundColor: colors.surface, borderWidth, borderStyle: 'dashed', borderColor: colors.accent },
  due: { backgroundColor: colors.text },
  today: { outlineWidth: 2, outlineOffset: 1, outlineStyle: 'solid', outlineColor: colors.text },
}));
