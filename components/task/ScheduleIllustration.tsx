import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Radius } from '@/constants/theme';

import { ScheduleCell } from './ScheduleCell';

export function ScheduleIllustration(): ReactElement {
  return (
    <Row aria-hidden gap={5}>
      <ScheduleCell kind="work" icon="play-arrow" style={styles.cell} />
      <ScheduleCell kind="work" style={styles.cell} />
      <ScheduleCell kind="work" style={styles.cell} />
      <ScheduleCell kind="buffer" style={styles.cell} />
      <ScheduleCell kind="due" icon="flag" style={styles.cell} />
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { width: 43, height: 43, borderRadius: Radius.md },
});
