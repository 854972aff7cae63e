import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { selectIsDirty } from '@silkfold/core/editor/editorStore';
import { getDiscardText } from '@silkfold/core/editor/editorText';
import { useEffect, useState, type ReactNode } from 'react';

import { useEditorStore } from './EditorContext';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useServices } from '../../context/AppContext';

/** Confirms Cancel, swipe-down and Android Back while there are changes, and leaves once the edit is closed. */
export function ExitGuard(): ReactNode {
  const navigation = useNavigation();
  const { playHaptic } = useServices();
  const isNewScarf = useEditorStore((state) => state.session.original === null);
  const isClosed = useEditorStore((state) => state.status === 'closed');
  const savedScarfId = useEditorStore((state) => state.savedScarfId);
  const discardEdit = useEditorStore((state) => state.discardEdit);
  const [isConfirming, setIsConfirming] = useState(false);

  usePreventRemove(useEditorStore(selectIsDirty), () => setIsConfirming(true));

  // An effect runs after the render in which usePreventRemove has released the screen.
  useEffect(() => {
    if (savedScarfId !== null) {
      playHaptic('success');
      // popTo replaces the editor when no Detail lies below it.
      navigation.dispatch(
        StackActions.popTo('ScarfDetail', { scarfId: savedScarfId, completedAction: 'saved' }),
      );
    } else if (isClosed) {
      navigation.goBack();
    }
  }, [isClosed, savedScarfId, navigation, playHaptic]);

  return (
    <ConfirmSheet
      {...getDiscardText(isNewScarf)}
      isDestructive
      isOpen={isConfirming}
      onConfirm={discardEdit}
      onClose={() => setIsConfirming(false)}
    />
  );
}
