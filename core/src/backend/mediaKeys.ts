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
