import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { PALETTES, Spacing, type Tone } from '@/constants/theme';
import { createStyles, useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { CARD_RADIUS, getSurfaceStyle } from './Card';
import { Eyebrow } from './Eyebrow';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

interface RowLabelProps {
  icon: IconName;
  label: string;
  caption?: string;
  tone?: Tone;
}

/** A card of rows with a rule between them. */
export function SettingsGroup({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap={Spacing.sm}>
      {title && <Eyebrow text={title} />}
      <View style={styles.group}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={styles.divider} />}
            {child}
          </Fragment>
        ))}
      </View>
    </Column>
  );
}

function RowLabel({
  icon,
  label,
  caption,
  tone,
  children,
}: RowLabelProps & { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap={Spacing.ms} style={styles.label}>
      <IconBadge icon={icon} tone={tone} />
      <Column fill>
        <AppText preset="title">{label}</AppText>
        {caption && (
          <AppText preset="caption" color="subtext">
            {caption}
          </AppText>
        )}
        {children}
      </Column>
    </Row>
  );
}

/** A row with its own control, which moves below the label when both do not fit. */
export function ControlRow({
  children,
  ...labelProps
}: RowLabelProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.wrap]}>
      <RowLabel {...labelProps} />
      <View style={styles.control}>{children}</View>
    </View>
  );
}

interface LinkRowProps extends RowLabelProps {
  value?: ReactNode;
  /** Null for an action that does not lead to another screen. */
  trailingIcon?: IconName | null;
  onPress: () => void;
}

export function LinkRow({
  value,
  trailingIcon = 'chevron-right',
  onPress,
  ...labelProps
}: LinkRowProps): ReactElement {
  const styles = useStyles();
  const { isCompact } = useTheme();
  const isText = typeof value === 'string' || typeof value === 'number';
  const valueNode = isText ? <AppText color="subtext">{value}</AppText> : value;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <RowLabel {...labelProps}>{isCompact && <View style={styles.stackedValue}>{valueNode}</View>}</RowLabel>
      {!isCompact && valueNode}
      {trailingIcon && <Icon name={trailingIcon} color="subtext" />}
    </Touchable>
  );
}

interface SwitchRowProps extends RowLabelProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...labelProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} style={styles.row}>
      <RowLabel {...labelProps} />
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((theme) => ({
  group: { ...getSurfaceStyle(theme, CARD_RADIUS), paddingHorizontal: 14, paddingVertical: 2 },
  divider: { height: 1, backgroundColor: theme.colors.border },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingVertical: 6,
  },
  label: { flexGrow: 100, flexShrink: 1, flexBasis: 44 + 84 * theme.textScale, marginRight: Spacing.xs },
  wrap: { flexWrap: 'wrap', alignContent: 'center' },
  stackedValue: { alignItems: 'flex-start' },
  control: { flexGrow: 1, maxWidth: '100%' },
  track: { width: 48, height: 28, padding: 3, borderRadius: 14, backgroundColor: theme.colors.marker },
  trackOn: { alignItems: 'flex-end', backgroundColor: theme.colors.accent },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: PALETTES.light.surface },
  thumbOn: { backgroundColor: theme.colors.onAccent },
}));
