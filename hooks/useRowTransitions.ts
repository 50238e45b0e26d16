import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useState, type RefObject } from 'react';

import { ANIMATION_DURATION_MS } from '@/constants/theme';
import { useSession } from '@/contexts/SessionContext';

/** Returns true for the length of a transition after each commit. FlashList suspends recycling for that render. */
export function useRowTransitions<Item>(listRef: RefObject<FlashListRef<Item> | null>): boolean {
  const { state } = useSession().store;
  const isFocused = useIsFocused();
  const [isTransitioning, setIsTransitioning] = useState(false);

  useEffect(() => {
    if (!isFocused) return undefined;
    return state.subscribe(({ data }, previous) => {
      if (data === previous.data || !previous.hasClosedTasks) return;
      listRef.current?.prepareForLayoutAnimationRender();
      setIsTransitioning(true);
    });
  }, [state, listRef, isFocused]);

  useEffect(() => {
    if (!isTransitioning) return undefined;
    const timer = setTimeout(() => setIsTransitioning(false), ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isTransitioning]);

  return isTransitioning;
}
