import { clsx } from 'clsx';
import { useLayoutEffect, useRef, type ComponentProps, type ReactElement } from 'react';

import styles from './Modal.module.css';

interface ModalProps extends Omit<ComponentProps<'dialog'>, 'ref' | 'onClose'> {
  onClose: () => void;
}

/** A modal dialog element, open while it is mounted. Escape and the backdrop call `onClose`. */
export function Modal({ onClose, className, ...dialogProps }: ModalProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const isBackdropPressedRef = useRef(false);

  // The cleanup of a layout effect precedes removal, so close() still restores the previous focus.
  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  return (
    <dialog
      ref={dialogRef}
      className={clsx(styles.modal, className)}
      onCancel={(event) => {
        event.preventDefault();
        onClose();
      }}
      // A drag from the content to the backdrop also fires a click on the dialog element.
      onPointerDown={(event) => {
        isBackdropPressedRef.current = event.target === event.currentTarget;
      }}
      onClick={(event) => {
        if (isBackdropPressedRef.current && event.target === event.currentTarget) onClose();
      }}
      {...dialogProps}
    />
  );
}
