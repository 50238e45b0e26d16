import { useStore } from 'zustand';

import type { Session } from '@/store/session';
import type { AppState } from '@/store/state';

import { createRequiredContext } from './createRequiredContext';

export const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');

/** `selector` must return a stable value: a primitive, a stored record, or the result of a memoised selector. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useSession().store.state, selector);
}
