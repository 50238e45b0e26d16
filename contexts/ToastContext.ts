import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRequiredContext } from './createRequiredContext';

export interface Toast {
  message: string;
  onUndo?: () => void;
}

interface ToastState {
  toast: Toast | null;
  /** performance.now() of the latest one-tap action that offers Undo. */
  lastActionTime: number;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>(() => ({ toast: null, lastActionTime: -Infinity }));
}

export const [ToastContext, useToastStore] = createRequiredContext<ToastStore>('ToastContext');
