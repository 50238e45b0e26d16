import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRequiredContext } from './createRequiredContext';

export interface Toast {
  message: string;
  onUndo?: () => void;
}

export type ToastStore = StoreApi<{ toast: Toast | null }>;

export function createToastStore(): ToastStore {
  return createStore(() => ({ toast: null as Toast | null }));
}

export const [ToastContext, useToastStore] = createRequiredContext<ToastStore>('ToastContext');
