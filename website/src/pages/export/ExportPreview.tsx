import { formatCount } from '@silkfold/core/content/counts';
import { CSV_HEADERS } from '@silkfold/core/export/csvColumns';
import type { CataloguePage } from '@silkfold/core/export/pdf/markup';
import { getPaperSize } from '@silkfold/core/export/pdf/paperSize';
import { listVolumePages, type Volume } from '@silkfold/core/export/pdf/volumes';
import { getCoverPhoto } from '@silkfold/core/scarf/photos';
import type { PhotoImage, ScarfEntry } from '@silkfold/core/scarf/schema';
import { useEffect, useRef, type ReactElement } from 'react';

import styles from './ExportPreview.module.css';
import { mountPages } from './mountPages';
import { usePhotoUrl } from '../../hooks/usePhotoUrl';
import { useServices } from '../../hooks/useStores';

const PREVIEW_ROW_COUNT = 10;
const PREVIEW_COLUMN_NAMES = ['designName', 'designer', 'year'] as const;

export function CsvPreview({ entries }: { entries: readonly ScarfEntry[] }): ReactElement {
  return (
    <figure className={styles.preview}>
      <table className={styles.table}>
        <thead>
          <tr>
            {PREVIEW_COLUMN_NAMES.map((name) => (
              <th key={name} className="truncate">
                {CSV_HEADERS[name]}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {entries.slice(0, PREVIEW_ROW_COUNT).map(({ id, scarf }) => (
            <tr key={id}>
              {PREVIEW_COLUMN_NAMES.map((name) => (
                <td key={name} className="truncate">
                  {scarf[name]}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
      <figcaption>
        {formatCount(entries.length, 'row')} ·{' '}
        {formatCount(Object.keys(CSV_HEADERS).length, 'column')}
      </figcaption>
    </figure>
  );
}

/** Shows the first page of `volume` in the markup that is printed. */
export function PagePreview({ volume }: { volume: Volume }): ReactElement {
  const { regionCode } = useServices().region;
  const [page] = listVolumePages(volume);
  const photo = page && getCoverPhoto(page.entry);
  return (
    <figure className={styles.preview}>
      {page &&
        (photo ? (
          <IllustratedPage key={photo.id} page={page} photo={photo} />
        ) : (
          <MiniaturePage {...page} />
        ))}
      <figcaption>
        {formatCount(volume.entries.length, 'page')} · {getPaperSize(regionCode).name}
      </figcaption>
    </figure>
  );
}

function IllustratedPage({
  page,
  photo,
}: {
  page: CataloguePage;
  photo: PhotoImage;
}): ReactElement {
  const { url } = usePhotoUrl(page.entry.id, photo, 'thumbnail');
  return <MiniaturePage {...page} coverUri={url} />;
}

function MiniaturePage({
  entry,
  coverUri,
  pageNumber,
  totalPageCount,
}: CataloguePage): ReactElement {
  const services = useServices();
  const hostRef = useRef<HTMLDivElement>(null);
  useEffect(() => {
    if (hostRef.current)
      mountPages(hostRef.current, [{ entry, coverUri, pageNumber, totalPageCount }], services);
  }, [entry, coverUri, pageNumber, totalPageCount, services]);
  return <div ref={hostRef} inert className={styles.paper} />;
}
