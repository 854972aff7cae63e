import { createEditorSession, type EditorSession } from '@silkfold/core/editor/editorSession';
import { selectUnlockedEntry } from '@silkfold/core/store/queryStore';
import { useState, type ReactNode } from 'react';

import { EditorProvider } from './EditorContext';
import { EditorForm } from './EditorForm';
import { ExitGuard } from './ExitGuard';
import { AcquisitionCard } from './fields/AcquisitionCard';
import { DesignCard } from './fields/DesignCard';
import { NameCard } from './fields/NameCard';
import { NotesCard } from './fields/NotesCard';
import { PhotosCard } from './photos/PhotosCard';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { Screen, ScreenContent } from '../../components/Screen';
import { useServices, useStores } from '../../context/AppContext';
import type { RootScreenProps, RootStackParams } from '../../navigation/routes';

export function ScarfEditorScreen({ route }: RootScreenProps<'ScarfEditor'>): ReactNode {
  const session = useInitialSession(route.params);
  if (session === null) return <UnavailableScarf />;
  return (
    <Screen isModal>
      <EditorProvider session={session}>
        <EditorForm>
          <PhotosCard />
          <NameCard />
          <DesignCard />
          <AcquisitionCard />
          <NotesCard />
        </EditorForm>
        <ExitGuard />
      </EditorProvider>
    </Screen>
  );
}

/** Reads the scarf only once, so that the form stays open when a sync locks or deletes it. */
function useInitialSession({
  scarfId,
  restoredSession,
}: RootStackParams['ScarfEditor'] = {}): EditorSession | null {
  const services = useServices();
  const { query, settings } = useStores();
  const [session] = useState(() => {
    if (restoredSession) return restoredSession;
    const entry = scarfId ? selectUnlockedEntry(query.getState(), scarfId) : null;
    if (scarfId && entry === null) return null;
    return createEditorSession(entry, settings.getState().settings.defaultCurrency, services);
  });
  return session;
}

function UnavailableScarf(): ReactNode {
  return (
    <Screen isModal>
      <StackHeader />
      <ScreenContent>
        <EmptyState
          icon="create-outline"
          title="This scarf can’t be edited"
          message="A sync has just deleted it or moved it outside the scarves you can view."
        />
      </ScreenContent>
    </Screen>
  );
}
