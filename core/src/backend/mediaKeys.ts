export type PhotoVariant = 'full' | 'thumbnail';

export interface PhotoIdentity {
  ownerId: string;
  scarfId: string;
  photoId: string;
}

export function getMediaKey(
  { ownerId, scarfId, photoId }: PhotoIdentity,
  variant: PhotoVariant,
): string {
  return `${ownerId}/${scarfId}/${photoId}/${variant}.jpg`;
}

const MEDIA_KEY_PATTERN =
  /^([\w-]+)\/([\dA-Fa-f-]{36})\/([\dA-Fa-f-]{36})\/(?:full|thumbnail)\.jpg$/;

/** Returns null unless `key` has the format that getMediaKey produces. */
export function parseMediaKey(key: string): PhotoIdentity | null {
  const [, ownerId, scarfId, photoId] = MEDIA_KEY_PATTERN.exec(key) ?? [];
  return ownerId && scarfId && photoId ? { ownerId, scarfId, photoId } : null;
}
