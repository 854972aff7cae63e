import { createStore, type StoreApi } from 'zustand/vanilla';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface ToastState {
  toast: Toast | null;
  showToast: (toast: Toast) => void;
  hideToast: () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((setState) => ({
    toast: null,
    showToast: (toast) => setState({ toast }),
    hideToast: () => setState({ toast: null }),
  }));
}
