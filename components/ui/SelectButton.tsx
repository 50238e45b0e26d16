import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, Spacing } from '@/constants/theme';
import { useLocale } from '@/contexts/LocaleContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface SelectButtonProps {
  label: string;
  icon: IconName;
  valueText: string | undefined;
  placeholder: string;
  frameStyle: StyleProp<ViewStyle>;
  onPress: () => void;
  /** Makes the value optional. */
  onClear?: () => void;
}

/** A field's control that shows the current value and opens a picker. */
export function SelectButton(props: SelectButtonProps): ReactElement {
  const { label, icon, valueText, placeholder, frameStyle, onPress, onClear } = props;
  const { t } = useLocale();
  const isClearable = !!valueText && !!onClear;
  return (
    <View style={[frameStyle, styles.frame]}>
      <Touchable
        aria-label={`${label}, ${valueText ?? placeholder}`}
        onPress={onPress}
        style={[styles.button, !isClearable && styles.paddedButton]}
      >
        <Icon name={icon} size={18} color="subtext" />
        <AppText
          preset={valueText ? 'title' : 'body'}
          color={valueText ? 'text' : 'subtext'}
          numberOfLines={2}
          style={styles.text}
        >
          {valueText ?? placeholder}
        </AppText>
      </Touchable>
      {isClearable && (
        <IconButton variant="plain" icon="close" label={t('common.clear', { label })} onPress={onClear} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center' },
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingLeft: 14,
    paddingVertical: Spacing.xs,
  },
  paddedButton: { paddingRight: Spacing.sm },
  text: { flexShrink: 1 },
});
