import { createEditorSession, type EditorSession } from '@silkfold/core/editor/editorSession';
import { useState, type ReactNode } from 'react';

import { EditorProvider } from './EditorContext';
import { EditorForm } from './EditorForm';
import { ExitGuard } from './ExitGuard';
import { AcquisitionCard } from './fields/AcquisitionCard';
import { DesignCard } from './fields/DesignCard';
import { NameCard } from './fields/NameCard';
import { NotesCard } from './fields/NotesCard';
import { PhotosCard } from './photos/PhotosCard';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/AppContext';
import { useSettingsStore } from '../../hooks/useStores';
import type { RootScreenProps, RootStackParams } from '../../navigation/routes';

export function ScarfEditorScreen({ route }: RootScreenProps<'ScarfEditor'>): ReactNode {
  const session = useInitialSession(route.params);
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

function useInitialSession({
  entry,
  restoredSession,
}: RootStackParams['ScarfEditor'] = {}): EditorSession {
  const services = useServices();
  const defaultCurrency = useSettingsStore((state) => state.settings.defaultCurrency);
  const [session] = useState(
    () => restoredSession ?? createEditorSession(entry ?? null, defaultCurrency, services),
  );
  return session;
}
