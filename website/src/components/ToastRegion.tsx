import { alertCircle, checkmarkCircle, close } from 'ionicons/icons';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Icon } from './Icon';
import styles from './ToastRegion.module.css';
import { dismissToast, showSaveErrorToast, toastStore, type Toast } from './toastStore';
import { useShortcuts } from '../hooks/useShortcuts';

const TOAST_TIMEOUT_MS = 5_000;
const LONG_TOAST_TIMEOUT_MS = 12_000;

export function ToastRegion(): ReactElement {
  const { toast, toastCount } = useStore(toastStore);
  return (
    <section aria-label="Notifications" aria-live="polite" className={styles.region}>
      {toast && <ToastMessage key={toastCount} {...toast} />}
    </section>
  );
}

function ToastMessage({ message, tone, onUndo }: Toast): ReactElement {
  const [isPaused, setIsPaused] = useState(false);
  const timeoutMs = onUndo || tone === 'error' ? LONG_TOAST_TIMEOUT_MS : TOAST_TIMEOUT_MS;

  useEffect(() => {
    if (isPaused) return;
    const timer = setTimeout(dismissToast, timeoutMs);
    return () => clearTimeout(timer);
  }, [isPaused, timeoutMs]);

  function undoChange(): void {
    dismissToast();
    onUndo?.().catch(showSaveErrorToast);
  }

  useShortcuts(onUndo ? { 'Mod+z': undoChange } : {});

  return (
    <div
      className={styles.toast}
      onPointerEnter={() => setIsPaused(true)}
      onPointerLeave={() => setIsPaused(false)}
      onFocus={() => setIsPaused(true)}
      onBlur={() => setIsPaused(false)}
    >
      <Icon icon={tone === 'error' ? alertCircle : checkmarkCircle} />
      <p className={styles.message}>{message}</p>
      {onUndo && (
        <button
          type="button"
          aria-keyshortcuts="Control+Z Meta+Z"
          className={styles.undo}
          onClick={undoChange}
        >
          Undo
        </button>
      )}
      <button type="button" aria-label="Dismiss" onClick={dismissToast}>
        <Icon icon={close} size={18} />
      </button>
    </div>
  );
}
