import type { EditorState } from './editorStore';
import type { PhotoFailure } from './importPhoto';
import { formatCount } from '../content/counts';
import { MAX_PHOTO_COUNT } from '../scarf/photos';

export const SAVE_FAILURE_TEXT = {
  title: 'This scarf couldn’t be saved',
  message: 'This device may be out of space. Nothing is lost: free some space, then save again.',
};

export function selectEditorTitle({ session }: EditorState): string {
  return session.original ? 'Edit scarf' : 'New scarf';
}

export function getDiscardText(
  isNewScarf: boolean,
): Record<'title' | 'message' | 'confirmLabel' | 'cancelLabel', string> {
  return {
    title: isNewScarf ? 'Discard this scarf?' : 'Discard your changes?',
    message: isNewScarf
      ? 'It hasn’t been saved, so what you’ve entered will be lost.'
      : 'The scarf will stay as you last saved it.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  };
}

export function formatPhotoLabel(photoIndex: number): string {
  return photoIndex === 0 ? 'Photo 1, the cover' : `Photo ${photoIndex + 1}`;
}

export function formatRemovePhotoLabel(photoIndex: number): string {
  return `Remove photo ${photoIndex + 1}`;
}

export function formatImportProgress(completedCount: number, totalCount: number): string {
  return totalCount === 1
    ? 'Adding your photograph'
    : `Adding photograph ${completedCount + 1} of ${totalCount}`;
}

/** Returns one explanation for each reason in `failures`, or null when there is none. */
export function describePhotoFailures(failures: readonly PhotoFailure[]): string | null {
  const reasons = [...new Set(failures.map((failure) => failure.reason))];
  const explanations = reasons.map((reason) =>
    describeReason(
      reason,
      failures.filter((failure) => failure.reason === reason),
    ),
  );
  return explanations.join(' ') || null;
}

function describeReason(reason: PhotoFailure['reason'], failures: readonly PhotoFailure[]): string {
  const name = failures.length === 1 ? failures[0]?.name : undefined;
  const subject = name ? `“${name}”` : formatCount(failures.length, 'photograph');
  switch (reason) {
    case 'undecodable':
      return failures.some((failure) => /\.hei[cf]$/i.test(failure.name ?? ''))
        ? `${subject} couldn’t be opened. This browser can’t read HEIC files: export as JPEG first, or use the Silkfold app.`
        : `${subject} couldn’t be opened. Try a JPEG or PNG copy.`;
    case 'storage':
      return `${subject} couldn’t be stored. Free some space on this device, then try again.`;
    case 'limit':
      return `${subject} didn’t fit, as a scarf holds up to ${MAX_PHOTO_COUNT}.`;
    case 'picker':
      return 'Your library couldn’t hand over those photographs. If they’re kept in the cloud, check your connection and try again.';
  }
}
