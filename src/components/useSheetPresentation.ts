import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { Keyboard } from 'react-native';

type SheetStatus = 'closed' | 'presenting' | 'open' | 'dismissing';

interface PresentationProps {
  ref: RefObject<BottomSheetModal | null>;
  onAnimate: () => void;
  onChange: (index: number) => void;
  onDismiss: () => void;
}

/**
 * Returns the props that make a BottomSheetModal follow `isOpen`. Each call waits for the previous
 * one, because the modal ignores present() while it closes, and dismiss() before it has been
 * measured either is ignored or blocks every later present().
 */
export function useSheetPresentation(isOpen: boolean, onClose: () => void): PresentationProps {
  const modalRef = useRef<BottomSheetModal>(null);
  const statusRef = useRef<SheetStatus>('closed');
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    if (statusRef.current !== (isOpen ? 'closed' : 'open')) return;
    statusRef.current = isOpen ? 'presenting' : 'dismissing';
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen, isVisible]);

  function handleAppear(): void {
    if (statusRef.current !== 'presenting') return;
    statusRef.current = 'open';
    setIsVisible(true);
  }

  function handleChange(index: number): void {
    // The modal skips onAnimate when its transition has already ended, as under Reduce Motion.
    handleAppear();
    // It also ignores dismiss() in the first frame of that transition.
    if (index === 0 && statusRef.current === 'dismissing') modalRef.current?.dismiss();
  }

  function handleDismiss(): void {
    const isDismissedByUser = statusRef.current === 'open';
    statusRef.current = 'closed';
    setIsVisible(false);
    if (isDismissedByUser) onClose();
  }

  return {
    ref: modalRef,
    onAnimate: handleAppear,
    onChange: handleChange,
    onDismiss: handleDismiss,
  };
}
