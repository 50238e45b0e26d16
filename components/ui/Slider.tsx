import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { PERCENT_RANGE } from '@/constants/limits';
import { MIN_TOUCH_SIZE, PALETTES } from '@/constants/theme';
import { useLocale } from '@/contexts/LocaleContext';
import { createStyles } from '@/contexts/ThemeContext';

import { ProgressBar } from './ProgressBar';

const THUMB_SIZE = 24;
const { min, max, step } = PERCENT_RANGE;

interface SliderProps {
  label: string;
  percent: number;
  /** Called while the thumb moves. */
  onChange: (percent: number) => void;
  /** Called with the final value. */
  onCommit: (percent: number) => void;
}

function snapToStep(percent: number): number {
  return Math.min(max, Math.max(min, Math.round(percent / step) * step));
}

export function Slider({ label, percent, onChange, onCommit }: SliderProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  const [width, setWidth] = useState(0);
  const toPercent = (x: number): number => snapToStep(((x - THUMB_SIZE / 2) / (width - THUMB_SIZE)) * max);

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-4, 4])
      .failOffsetY([-12, 12])
      .onUpdate(({ x }) => onChange(toPercent(x)))
      .onEnd(({ x }) => onCommit(toPercent(x))),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(8)
      .onStart(({ x }) => onCommit(toPercent(x))),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // iOS gives the adjustable trait only for this spelling, not for role="slider".
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={percent}
        accessibilityActions={[
          { name: 'increment', label: t('common.increase', { label }) },
          { name: 'decrement', label: t('common.decrease', { label }) },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          onCommit(snapToStep(percent + (nativeEvent.actionName === 'increment' ? step : -step)))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.slider}
      >
        <ProgressBar percent={percent} height={8} />
        <View style={[styles.thumb, { left: ((width - THUMB_SIZE) * percent) / max }]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  slider: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: PALETTES.light.surface,
  },
}));
