import { formatCount } from '@silkfold/core/content/counts';
import { EXPORT_FAILURE_TITLE } from '@silkfold/core/export/exportFormats';
import { formatCoverCount } from '@silkfold/core/export/pdf/covers';
import { getLivePhotos } from '@silkfold/core/scarf/photos';
import { isMissingFile } from '@silkfold/core/sync/backlog';
import type { ReactNode } from 'react';

import type { ExportRequest } from './shareExport';
import { Notice } from '../../components/Notice';
import { useAccountStore, useSyncStore } from '../../hooks/useStores';

interface ExportNoticeProps {
  request: ExportRequest;
  hasFailed: boolean;
  omittedPhotoCount: number;
}

/** Reports a failure, the photos that the next export would lack, or those that the last one lacks. */
export function ExportNotice({
  request,
  hasFailed,
  omittedPhotoCount,
}: ExportNoticeProps): ReactNode {
  const pendingCount = countPendingDownloads(request);
  const formatPhotoCount = (count: number): string =>
    request.format === 'pdf' ? formatCoverCount(count) : formatCount(count, 'photograph');

  if (hasFailed) {
    return (
      <Notice
        tone="error"
        title={EXPORT_FAILURE_TITLE}
        message="Your collection is safe. Check that this device has some free space, then try again."
      />
    );
  }
  if (pendingCount > 0) {
    return <DownloadNotice title={`${formatPhotoCount(pendingCount)} not downloaded yet`} />;
  }
  return (
    omittedPhotoCount > 0 && (
      <Notice
        tone="warning"
        title={`${formatPhotoCount(omittedPhotoCount)} couldn’t be opened`}
        message="Everything else is in the file."
      />
    )
  );
}

function DownloadNotice({ title }: { title: string }): ReactNode {
  const isSignedIn = useAccountStore((state) => state.session !== null);
  const { isSyncingRecords, isTransferringPhotos, failure, retryPhotos } = useSyncStore(
    (state) => state,
  );
  const isSyncing = isSyncingRecords || isTransferringPhotos;

  function getAdvice(): string {
    if (!isSignedIn) return 'Sign in to finish downloading';
    if (isSyncing) return 'Downloading now. Wait a moment';
    return failure === 'offline' ? 'You’re offline. Reconnect first' : 'Download first';
  }

  return (
    <Notice
      tone="warning"
      icon="cloud-download-outline"
      title={title}
      message={`${getAdvice()}, or export with what is here.`}
      action={
        isSignedIn && !isSyncing
          ? { label: 'Download now', onPress: () => void retryPhotos() }
          : undefined
      }
    />
  );
}

function countPendingDownloads({ format, entries, volume }: ExportRequest): number {
  if (format === 'csv') return 0;
  const photos =
    format === 'pdf'
      ? volume.entries.flatMap((entry) => getLivePhotos(entry).slice(0, 1))
      : entries.flatMap(getLivePhotos);
  return photos.filter(isMissingFile).length;
}
