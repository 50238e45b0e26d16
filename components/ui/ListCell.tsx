import { createContext, useContext, type ReactElement, type Ref } from 'react';
import { StyleSheet, type View, type ViewProps } from 'react-native';
import Animated, { FadeIn, LinearTransition } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/constants/theme';

const ENTERING = FadeIn.duration(ANIMATION_DURATION_MS);
const MOVING = LinearTransition.duration(ANIMATION_DURATION_MS);

/** True just after the data has changed. At other times cells move because they are recycled, and must not animate. */
export const ListTransitionContext = createContext(false);

/** FlashList's cell container: a new row fades in, and the others slide to open or close a gap. */
export function ListCell({ ref, style, onLayout, children }: ViewProps & { ref?: Ref<View> }): ReactElement {
  const isTransitioning = useContext(ListTransitionContext);
  // FlashList sets opacity only to hide sticky headers, which no list uses, and it would conflict with the fade.
  const { opacity, ...position } = StyleSheet.flatten(style) ?? {};
  return (
    <Animated.View
      ref={ref}
      entering={isTransitioning ? ENTERING : undefined}
      layout={isTransitioning ? MOVING : undefined}
      onLayout={onLayout}
      style={position}
    >
      {children}
    </Animated.View>
  );
}
