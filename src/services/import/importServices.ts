import type { ReadableFile } from '@silkfold/core/import/readableFile';

export interface PickedFile extends ReadableFile {
  /** Deletes the app's temporary copy. The user's own file is untouched. */
  deleteCopy(): void;
}

export interface ImportServices {
  /** Opens the system's file picker. Returns null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}
