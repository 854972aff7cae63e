import type { UndoableChange } from '@silkfold/core/collection/undoableChanges';
import { CHANGE_FAILED_MESSAGE } from '@silkfold/core/content/collection';
import { createStore } from 'zustand/vanilla';

export interface Toast {
  message: string;
  tone?: 'neutral' | 'error';
  /** Adds an Undo button. A rejection is reported in another toast. */
  onUndo?: () => Promise<unknown>;
}

export const toastStore = createStore<{ toast: Toast | null; toastCount: number }>(() => ({
  toast: null,
  toastCount: 0,
}));

/** Replaces the current toast. It persists across navigations. */
export function showToast(toast: Toast): void {
  toastStore.setState(({ toastCount }) => ({ toast, toastCount: toastCount + 1 }));
}

export function showSaveErrorToast(): void {
  showToast({ tone: 'error', message: CHANGE_FAILED_MESSAGE });
}

export function showUndoToast({ message, undoChange }: UndoableChange): void {
  showToast({ message, onUndo: undoChange });
}

export function dismissToast(): void {
  toastStore.setState({ toast: null });
}
