import { persistSession } from '@silkfold/core/editor/storedSession';
import { useEffect, useState } from 'react';

import { useServices } from '../../../context/AppContext';
import type { PermissionStates, PhotoSource } from '../../../services/editor/editorServices';
import { useEditor } from '../EditorContext';

interface PhotoSources {
  overlay: 'sources' | 'camera' | null;
  /** Both are `allowed` until Add photo is pressed, so that a denial is explained only when it matters. */
  permissions: PermissionStates;
  chooseSource: () => Promise<void>;
  openSource: (source: PhotoSource) => Promise<void>;
  closeOverlay: () => void;
}

function hasDenial({ camera, library }: PermissionStates): boolean {
  return camera !== 'allowed' || library !== 'allowed';
}

export function usePhotoSources(): PhotoSources {
  const { photoPermissions, photoLibrary, appEvents, storage } = useServices();
  const editor = useEditor();
  const [overlay, setOverlay] = useState<PhotoSources['overlay']>(null);
  const [permissions, setPermissions] = useState<PermissionStates>({
    camera: 'allowed',
    library: 'allowed',
  });
  const isDenialVisible = hasDenial(permissions);

  useEffect(() => {
    if (!isDenialVisible) return;
    return appEvents.subscribeToResume(
      () => void photoPermissions.getStates().then(setPermissions),
    );
  }, [isDenialVisible, appEvents, photoPermissions]);

  async function chooseSource(): Promise<void> {
    const states = await photoPermissions.getStates();
    setPermissions(states);
    if (!hasDenial(states)) setOverlay('sources');
    // Once the denial has been explained, Add photo leads straight to the other source.
    else if (isDenialVisible && states.library === 'allowed') await openLibrary();
    else if (isDenialVisible && states.camera === 'allowed') await openCamera();
  }

  async function openCamera(): Promise<void> {
    const isGranted = await photoPermissions.requestCamera();
    setPermissions(await photoPermissions.getStates());
    if (isGranted) setOverlay('camera');
  }

  function openLibrary(): Promise<void> {
    return editor.getState().pickPhotos(async (maxCount) => {
      // Android may destroy the activity behind the picker, whose result then needs a form to return to.
      await persistSession(editor, storage);
      return photoLibrary.pickImages(maxCount);
    });
  }

  return {
    overlay,
    permissions,
    chooseSource,
    openSource(source) {
      setOverlay(null);
      return source === 'camera' ? openCamera() : openLibrary();
    },
    closeOverlay: () => setOverlay(null),
  };
}
