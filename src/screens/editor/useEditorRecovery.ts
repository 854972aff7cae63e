import { useNavigation } from '@react-navigation/native';
import { deleteAbandonedFiles, restoreSession } from '@silkfold/core/editor/storedSession';
import { useEffect } from 'react';

import { useServices, useStores } from '../../context/AppContext';

// Listing the photo directory must not delay the first render.
const CLEANUP_DELAY_MS = 15_000;

/** At launch, reopens the form that a killed process left unsaved and deletes the files that it abandoned. */
export function useEditorRecovery(): void {
  const navigation = useNavigation();
  const services = useServices();
  const { repository } = useStores();

  useEffect(() => {
    void restoreSession(services, services.photoLibrary.getUndeliveredImages).then(
      (restoredSession) =>
        restoredSession && navigation.navigate('ScarfEditor', { restoredSession }),
    );
  }, [navigation, services]);

  useEffect(() => {
    // A failed cleanup runs again at the next launch.
    const timer = setTimeout(
      () => deleteAbandonedFiles(services, repository).catch(() => undefined),
      CLEANUP_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [repository, services]);
}
