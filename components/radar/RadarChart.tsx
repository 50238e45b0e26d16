import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { getBrandCardStyle } from '@/components/ui/Card';
import { ColorDot } from '@/components/ui/ColorDot';
import { Row } from '@/components/ui/Stack';
import { PALETTES, Spacing } from '@/constants/theme';
import { useLocale } from '@/contexts/LocaleContext';
import { createStyles, useTheme } from '@/contexts/ThemeContext';
import type { Radar } from '@/domain/radar';
import { RISK_LEVELS, type RiskLevel } from '@/domain/risk';

const MAX_DOT_COUNT = 12;
const RADIUS = 62;

/** The rings are nearer the centre as the risk rises. Different start angles keep the dots from lining up. */
const RINGS: Record<RiskLevel, { outerRadius: number; dotRadius: number; startAngle: number }> = {
  critical: { outerRadius: 22, dotRadius: 14, startAngle: -0.8 },
  high: { outerRadius: 42, dotRadius: 32, startAngle: 0.6 },
  watch: { outerRadius: RADIUS - 1, dotRadius: 52, startAngle: -2.2 },
};

/** The card is dark in every theme, so the dots always take the dark palette's colours. */
const DOT_COLORS = PALETTES.dark;

function RingDots({ level, itemCount }: { level: RiskLevel; itemCount: number }): ReactElement | null {
  if (itemCount === 0) return null;
  const { dotRadius, startAngle } = RINGS[level];
  const dotCount = Math.min(itemCount, MAX_DOT_COUNT);
  const size = Math.min(4, (dotRadius * 2.4) / dotCount);
  // One path of round-capped points draws the whole ring, instead of one native view per dot.
  const points = Array.from({ length: dotCount }, (_, index) => {
    const angle = startAngle + (2 * Math.PI * index) / dotCount;
    return `M${(dotRadius * Math.cos(angle)).toFixed(1)} ${(dotRadius * Math.sin(angle)).toFixed(1)}h0.01`;
  }).join('');
  return (
    <G stroke={DOT_COLORS[level]} strokeLinecap="round" fill="none">
      <Path d={points} strokeWidth={4 * size} opacity={0.25} />
      <Path d={points} strokeWidth={2 * size} />
    </G>
  );
}

export function RadarChart({ radar }: { radar: Radar }): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  const { colors, isCompact } = useTheme();
  const size = isCompact ? 92 : 2 * RADIUS;

  return (
    <View style={styles.card}>
      <View aria-hidden>
        <Svg width={size} height={size} viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}>
          <G stroke={colors.onBrand} strokeOpacity={0.2} fill={colors.onBrand} fillOpacity={0.05}>
            {RISK_LEVELS.map((level) => (
              <Circle key={level} r={RINGS[level].outerRadius} />
            ))}
            <Line x1={1 - RADIUS} x2={RADIUS - 1} />
            <Line y1={1 - RADIUS} y2={RADIUS - 1} />
          </G>
          {RISK_LEVELS.map((level) => (
            <RingDots key={level} level={level} itemCount={radar[level].length} />
          ))}
        </Svg>
      </View>
      <View style={styles.legend}>
        {RISK_LEVELS.map((level, index) => (
          <Row key={level} accessible style={[styles.legendRow, index > 0 && styles.divider]}>
            <ColorDot color={DOT_COLORS[level]} />
            <AppText preset="title" color="onBrand" style={styles.levelName}>
              {t(`risk.level.${level}`)}
            </AppText>
            <AppText preset="sheetTitle" color="onBrand">
              {radar[level].length}
            </AppText>
          </Row>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  card: { ...getBrandCardStyle(theme), justifyContent: 'center', columnGap: 20 },
  legend: { flexGrow: 1, flexShrink: 1, flexBasis: 115 * theme.textScale },
  legendRow: { paddingVertical: Spacing.sm - 1 },
  divider: { borderTopWidth: 1, borderColor: theme.colors.onBrandTrack },
  levelName: { flex: 1 },
}));
