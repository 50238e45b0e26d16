import type { ReactElement, Ref } from 'react';
import { StyleSheet, type View, type ViewProps } from 'react-native';
import Animated, { FadeIn, LinearTransition } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/constants/theme';
import { createRequiredContext } from '@/contexts/createRequiredContext';

const ENTERING = FadeIn.duration(ANIMATION_DURATION_MS);
const MOVING = LinearTransition.duration(ANIMATION_DURATION_MS);

interface ListState {
  /** True just after the data has changed. At other times cells move because they are recycled. */
  isTransitioning: boolean;
  hasLayout: (index: number) => boolean;
}

interface ListCellProps extends ViewProps {
  ref?: Ref<View>;
  index: number;
}

export const [ListContext, useListState] = createRequiredContext<ListState>('ListContext');

/** FlashList's cell container: a new row fades in, and the others slide to open or close a gap. */
export function ListCell({ ref, index, style, onLayout, children }: ListCellProps): ReactElement {
  const { isTransitioning, hasLayout } = useListState();
  // FlashList sets opacity only to hide sticky headers, which no list uses, and it would conflict with the fade.
  const { opacity, ...position } = StyleSheet.flatten(style) ?? {};
  return (
    <Animated.View
      ref={ref}
      entering={isTransitioning ? ENTERING : undefined}
      layout={isTransitioning ? MOVING : undefined}
      // A layout event can arrive after the list has shrunk, and FlashList throws on an index past its end.
      onLayout={(event) => hasLayout(index) && onLayout?.(event)}
      style={position}
    >
      {children}
    </Animated.View>
  );
}
