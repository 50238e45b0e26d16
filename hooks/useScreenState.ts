import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';

import { useAppState } from '@/contexts/SessionContext';
import type { AppState } from '@/store/state';

/** Like useAppState, but a covered screen gets the new value after the screen on top has been drawn. */
export function useScreenState<Value>(selector: (state: AppState) => Value): Value {
  const value = useAppState(selector);
  const deferredValue = useDeferredValue(value);
  return useIsFocused() ? value : deferredValue;
}
