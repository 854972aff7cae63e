import type { PhotoVariant } from '@silkfold/core/backend/mediaKeys';
import { getRetryDelayMs } from '@silkfold/core/backend/retryDelay';
import type { PhotoImage } from '@silkfold/core/scarf/schema';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAccountStore, useServices, useSyncStore } from './useStores';

interface PhotoUrlState {
  url: string | null;
  /** True after a failed attempt: the browser is offline, or another device has yet to upload the photo. */
  isUnavailable: boolean;
}

/** Loads a photo, retrying with backoff and after each sync. The caller must be keyed by `photo.id`. */
export function usePhotoUrl(
  scarfId: string,
  photo: PhotoImage,
  variant: PhotoVariant,
): PhotoUrlState {
  const { photoLoader } = useServices();
  const ownerId = useAccountStore((state) => state.session?.userId ?? '');
  const request = { ownerId, scarfId, photo, variant };
  const [url, setUrl] = useState(() => photoLoader.getLoadedUrl(request));
  const [isUnavailable, setIsUnavailable] = useState(false);
  const retryKey = useSyncStore((state) => (isUnavailable ? state.lastSyncAt : null));
  const loadUrl = useEffectEvent((signal: AbortSignal) => photoLoader.loadUrl(request, signal));

  useEffect(() => {
    if (url !== null) return;
    const controller = new AbortController();
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function attemptLoad(attemptNumber: number): Promise<void> {
      const loadedUrl = await loadUrl(controller.signal).catch(() => null);
      if (controller.signal.aborted) return;
      setUrl(loadedUrl);
      setIsUnavailable(loadedUrl === null);
      if (loadedUrl !== null) return;
      retryTimer = setTimeout(attemptLoad, getRetryDelayMs(attemptNumber), attemptNumber + 1);
    }

    void attemptLoad(1);
    return () => {
      controller.abort();
      clearTimeout(retryTimer);
    };
  }, [url, retryKey]);

  return { url, isUnavailable };
}
