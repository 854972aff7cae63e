import { useImperativeHandle, useState } from 'react';

// The real modal waits for native layout events, and the shipped mock is always open.
function BottomSheetModal({ ref, children, onDismiss }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  }));
  return isPresented && children;
}

module.exports = { ...jest.requireActual('@gorhom/bottom-sheet/mock'), BottomSheetModal };
