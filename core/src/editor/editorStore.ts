import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { getSameNameNotice } from './editorNotices';
import {
  getRemainingPhotoCount,
  hasUnsavedChanges,
  type EditorSession,
  type PendingPhoto,
} from './editorSession';
import { importPhoto, type PhotoEncoder, type PhotoFailure, type SourceImage } from './importPhoto';
import { deleteUnreferencedFiles } from '../db/photoFileCleanup';
import type { ScarfFields } from '../scarf/fields';
import type { ScarfFormValues } from '../scarf/formValues';
import { listPhotoFileNames } from '../scarf/photos';
import type { PhotoImage } from '../scarf/schema';
import type { CoreServices } from '../services';
import type { Stores } from '../store/createStores';
import { createLock } from '../utils/createLock';

export interface EditorState {
  session: EditorSession;
  status: 'editing' | 'saving' | 'closed';
  /** Set together with the `closed` status, unless the edit was discarded. */
  savedScarfId: string | null;
  hasSaveFailed: boolean;
  /** True from opening the system's picker until it has delivered its images. */
  isPicking: boolean;
  /** The number of photos in the running import, finished ones included. */
  importCount: number;
  photoFailures: readonly PhotoFailure[];
  /** Updated only when the design name changes, because it takes a scan of the collection. */
  sameNameNotice: string | null;
  setValues: (values: ScarfFormValues) => void;
  addPhotos: (images: readonly SourceImage[]) => Promise<void>;
  pickPhotos: (pickImages: (maxCount: number) => Promise<SourceImage[]>) => Promise<void>;
  /** Imports the pending photos of a restored session. */
  resumeImport: () => Promise<void>;
  movePhoto: (photoId: string, toIndex: number) => void;
  removePhoto: (photoId: string) => Promise<void>;
  /** Waits for pending photos first. A failure sets `hasSaveFailed` and keeps the session. */
  saveEdit: (fields: ScarfFields) => Promise<void>;
  discardEdit: () => Promise<void>;
}

export function createEditorStore(
  initialSession: EditorSession,
  services: Pick<CoreServices, 'photoFiles' | 'createId'> & { photoEncoder: PhotoEncoder },
  { repository, collection, query }: Pick<Stores, 'repository' | 'collection' | 'query'>,
): StoreApi<EditorState> {
  const { photoFiles, photoEncoder, createId } = services;
  // An image is decoded at full size, so only one is imported at a time.
  const enqueueTask = createLock();

  return createStore<EditorState>((setState, getState) => {
    const getSession = (): EditorSession => getState().session;

    function updateSession(changes: Partial<EditorSession>): void {
      setState({ session: { ...getSession(), ...changes } });
    }

    function setValues(values: ScarfFormValues): void {
      const previousValues = getSession().values;
      if (shallow(values, previousValues)) return;
      // react-hook-form mutates the object that it reports.
      updateSession({ values: { ...values } });
      if (values.designName === previousValues.designName) return;
      setState({ sameNameNotice: getSameNameNotice(getSession(), query.getState().sortedEntries) });
    }

    async function importPendingPhoto(pendingPhoto: PendingPhoto): Promise<void> {
      const isPending = getSession().pendingPhotos.includes(pendingPhoto);
      if (!isPending || getState().status === 'closed') return;

      const result = await importPhoto(pendingPhoto, services);
      const pendingPhotos = getSession().pendingPhotos.filter((photo) => photo !== pendingPhoto);
      if ('reason' in result) {
        setState({ photoFailures: [...getState().photoFailures, result] });
        updateSession({ pendingPhotos });
      } else {
        updateSession({ pendingPhotos, photos: [...getSession().photos, result] });
      }
      await releaseSources([pendingPhoto]);
    }

    async function resumeImport(): Promise<void> {
      const { pendingPhotos } = getSession();
      await Promise.all(pendingPhotos.map((photo) => enqueueTask(() => importPendingPhoto(photo))));
    }

    async function releaseSources(images: readonly SourceImage[]): Promise<void> {
      await Promise.all(images.map(({ uri }) => photoEncoder.releaseSource(uri)));
    }

    /** Keeps the files of the original photos, whose stored scarf may merely be unreadable. */
    function deleteAddedFiles(photos: readonly PhotoImage[]): Promise<void> {
      const addedPhotos = photos.filter(
        ({ id }) => !initialSession.original?.photoIds.includes(id),
      );
      return deleteUnreferencedFiles(repository, photoFiles, listPhotoFileNames(addedPhotos));
    }

    async function addPhotos(images: readonly SourceImage[]): Promise<void> {
      const { session, status, importCount } = getState();
      const acceptedCount = status === 'editing' ? getRemainingPhotoCount(session) : 0;
      const addedPhotos = images
        .slice(0, acceptedCount)
        .map((image) => ({ ...image, id: createId() }));
      const rejectedImages = images.slice(acceptedCount);
      setState({
        session: { ...session, pendingPhotos: [...session.pendingPhotos, ...addedPhotos] },
        isPicking: false,
        importCount: (session.pendingPhotos.length > 0 ? importCount : 0) + addedPhotos.length,
        photoFailures: rejectedImages.map(({ name }) => ({ reason: 'limit', name })),
      });
      await Promise.all([resumeImport(), releaseSources(rejectedImages)]);
    }

    async function saveEdit(fields: ScarfFields): Promise<void> {
      const { status, session, photoFailures } = getState();
      if (status !== 'editing') return;
      setState({ status: 'saving', hasSaveFailed: false });
      await enqueueTask(async () => {
        // Closing now would hide a photo that failed, or lose text that was typed, during the wait.
        const isOutdated =
          getState().photoFailures !== photoFailures || getSession().values !== session.values;
        if (isOutdated) return setState({ status: 'editing' });
        try {
          const savedScarfId = await collection.getState().saveScarf({ ...getSession(), fields });
          setState({ status: 'closed', savedScarfId });
        } catch {
          setState({ status: 'editing', hasSaveFailed: true });
        }
      });
    }

    return {
      session: initialSession,
      status: 'editing',
      savedScarfId: null,
      hasSaveFailed: false,
      isPicking: false,
      importCount: initialSession.pendingPhotos.length,
      photoFailures: [],
      sameNameNotice: getSameNameNotice(initialSession, query.getState().sortedEntries),
      setValues,
      addPhotos,
      resumeImport,
      saveEdit,
      async pickPhotos(pickImages) {
        const remainingCount = getRemainingPhotoCount(getSession());
        // To expo-image-picker, a limit of 0 means no limit.
        if (getState().isPicking || remainingCount === 0) return;
        setState({ isPicking: true });
        await pickImages(remainingCount).then(addPhotos, () =>
          setState({ isPicking: false, photoFailures: [{ reason: 'picker' }] }),
        );
      },
      movePhoto(photoId, toIndex) {
        const photos = getSession().photos.filter(({ id }) => id !== photoId);
        photos.splice(toIndex, 0, ...getSession().photos.filter(({ id }) => id === photoId));
        updateSession({ photos });
      },
      async removePhoto(photoId) {
        // A running save may be about to refer to the photo's files.
        if (getState().status !== 'editing') return;
        const { photos } = getSession();
        setState({ photoFailures: [] });
        updateSession({ photos: photos.filter(({ id }) => id !== photoId) });
        await deleteAddedFiles(photos.filter(({ id }) => id === photoId));
      },
      async discardEdit() {
        if (getState().status !== 'editing') return;
        setState({ status: 'closed' });
        await enqueueTask(async () => {
          await releaseSources(getSession().pendingPhotos);
          await deleteAddedFiles(getSession().photos);
        });
      },
    };
  });
}

/** True while leaving the editor would lose something. */
export function selectIsDirty({ status, session, isPicking }: EditorState): boolean {
  return status !== 'closed' && (isPicking || hasUnsavedChanges(session));
}
