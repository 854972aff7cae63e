import type { StoreApi } from 'zustand/vanilla';

import {
  editorSessionSchema,
  getRemainingPhotoCount,
  hasUnsavedChanges,
  type EditorSession,
} from './editorSession';
import { selectIsDirty, type EditorState } from './editorStore';
import type { SourceImage } from './importPhoto';
import { deleteOrphanFiles } from '../db/photoFileCleanup';
import type { ScarfRepository } from '../db/repository';
import type { KeyValueStorage } from '../db/storage';
import { createStoredValue, type StoredValue } from '../db/storedValue';
import { listPhotoFileNames } from '../scarf/photos';
import type { CoreServices } from '../services';

const TYPING_WRITE_DELAY_MS = 400;

function getStoredSession(storage: KeyValueStorage): StoredValue<EditorSession> {
  return createStoredValue(storage, 'editorSession', editorSessionSchema);
}

/** Stores the editor's session, or removes it when there is nothing to restore. It never rejects. */
export function persistSession(
  editor: StoreApi<EditorState>,
  storage: KeyValueStorage,
): Promise<void> {
  const storedSession = getStoredSession(storage);
  return storage
    .runExclusive(() => {
      const state = editor.getState();
      return selectIsDirty(state) ? storedSession.write(state.session) : storedSession.remove();
    })
    .catch(() => undefined); // On a full disk the form stays usable, and Save reports the failure.
}

/** Persists the session after each change. Returns the function that stops doing so. */
export function startSessionAutosave(
  editor: StoreApi<EditorState>,
  storage: KeyValueStorage,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushSession(): void {
    clearTimeout(timer);
    timer = undefined;
    void persistSession(editor, storage);
  }

  const unsubscribe = editor.subscribe(({ session, status, isPicking }, previous) => {
    if (session.values !== previous.session.values) {
      timer ??= setTimeout(flushSession, TYPING_WRITE_DELAY_MS);
    } else if (
      session !== previous.session ||
      isPicking !== previous.isPicking ||
      status === 'closed'
    ) {
      flushSession();
    }
  });
  return () => {
    unsubscribe();
    if (timer !== undefined) flushSession();
  };
}

/**
 * Returns the edit that a killed process left unsaved, with the images that its picker never
 * delivered. It never rejects, because the collection must open regardless.
 */
export async function restoreSession(
  { storage, createId }: Pick<CoreServices, 'storage' | 'createId'>,
  getUndeliveredImages: () => Promise<SourceImage[]>,
): Promise<EditorSession | null> {
  const storedSession = getStoredSession(storage);
  const session = await storedSession.read().catch(() => null);
  if (session === null) return null;

  const images = await getUndeliveredImages().catch(() => []);
  const addedPhotos = images
    .slice(0, getRemainingPhotoCount(session))
    .map((image) => ({ ...image, id: createId() }));
  const restoredSession = { ...session, pendingPhotos: [...session.pendingPhotos, ...addedPhotos] };
  if (hasUnsavedChanges(restoredSession)) return restoredSession;
  await storedSession.remove().catch(() => undefined);
  return null;
}

/** Deletes the photo files that belong neither to a scarf nor to the stored session. */
export async function deleteAbandonedFiles(
  { storage, photoFiles, getTime }: Pick<CoreServices, 'storage' | 'photoFiles' | 'getTime'>,
  repository: ScarfRepository,
): Promise<void> {
  const session = await getStoredSession(storage).read();
  const retainedFileNames = listPhotoFileNames(session?.photos ?? []);
  await deleteOrphanFiles(repository, photoFiles, { retainedFileNames, time: getTime() });
}
