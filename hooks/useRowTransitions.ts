import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, type RefObject } from 'react';
import { LayoutAnimation } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/constants/theme';
import { useSession } from '@/contexts/SessionContext';

const ROW_TRANSITION = LayoutAnimation.create(ANIMATION_DURATION_MS, 'easeInEaseOut', 'opacity');

/** Eases rows in and out when the data changes. FlashList must suspend recycling for that render. */
export function useRowTransitions<Item>(listRef: RefObject<FlashListRef<Item> | null>): void {
  const { state } = useSession().store;
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isFocused || isMotionReduced) return undefined;
    return state.subscribe(({ data }, previous) => {
      if (data === previous.data) return;
      listRef.current?.prepareForLayoutAnimationRender();
      LayoutAnimation.configureNext(ROW_TRANSITION);
    });
  }, [state, listRef, isFocused, isMotionReduced]);
}
