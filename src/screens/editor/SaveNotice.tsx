import { getSaveNotice } from '@silkfold/core/editor/editorNotices';
import { SAVE_FAILURE_TEXT } from '@silkfold/core/editor/editorText';
import { SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useEditorStore } from './EditorContext';
import { FixedBar } from '../../components/FixedBar';
import { Notice } from '../../components/Notice';
import { useServices } from '../../context/AppContext';
import { useCollectionStore, useEntitlementStore, useQueryStore } from '../../hooks/useStores';
import { layoutStyles } from '../../theme/layout';

// The window height that fits the notice, a field and the keyboard, at the default text size.
const MIN_WINDOW_HEIGHT = 640;

/** Stays below the header, so that it is in view wherever Save is pressed. */
export function SaveNotice(): ReactNode {
  const services = useServices();
  const session = useEditorStore((state) => state.session);
  const hasSaveFailed = useEditorStore((state) => state.hasSaveFailed);
  const storedEntry = useCollectionStore((state) => state.entries.get(session.scarfId));
  const query = useQueryStore((state) => state);
  const isPremium = useEntitlementStore((state) => state.isPremium);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { height, fontScale } = useWindowDimensions();

  const hasSpace = !isKeyboardVisible || height / fontScale >= MIN_WINDOW_HEIGHT;
  const message = getSaveNotice(session, { ...query, storedEntry, isPremium }, services);
  const notice = hasSaveFailed ? (
    <Notice tone="error" {...SAVE_FAILURE_TEXT} />
  ) : (
    hasSpace && message !== null && <Notice message={message} />
  );
  return notice && <FixedBar style={[layoutStyles.column, styles.container]}>{notice}</FixedBar>;
}

const styles = StyleSheet.create({ container: { paddingBottom: SPACING.sm } });
