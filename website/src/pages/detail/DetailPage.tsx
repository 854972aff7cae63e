import { formatPosition } from '@silkfold/core/content/counts';
import type { ScarfEntry } from '@silkfold/core/scarf/schema';
import { selectUnlockedEntry } from '@silkfold/core/store/queryStore';
import type { ReactElement } from 'react';
import { useNavigate, useParams } from 'react-router';

import styles from './DetailPage.module.css';
import { PhotoViewer } from './PhotoViewer';
import { ScarfDescription } from './ScarfDescription';
import { BackLink, DocumentTitle } from '../../components/Page';
import { StepButton } from '../../components/StepButton';
import { UnavailableScarf } from '../../components/UnavailableScarf';
import { useQueryPath } from '../../hooks/useQueryPath';
import { useScarfSequence } from '../../hooks/useScarfSequence';
import { useShortcuts } from '../../hooks/useShortcuts';
import { useQueryStore } from '../../hooks/useStores';

export function DetailPage(): ReactElement {
  const { scarfId = '' } = useParams();
  const entry = useQueryStore((state) => selectUnlockedEntry(state, scarfId));
  const navigate = useNavigate();
  const collectionPath = useQueryPath()('/');

  useShortcuts({
    Escape: () => void navigate(collectionPath, { state: { closedScarfId: scarfId } }),
  });

  return entry ? <ScarfDetail entry={entry} /> : <UnavailableScarf scarfId={scarfId} />;
}

function ScarfDetail({ entry }: { entry: ScarfEntry }): ReactElement {
  const appendQuery = useQueryPath();
  const { entries, index, moveBy } = useScarfSequence(entry, '/scarves');
  const stepProps = { noun: 'scarf', index, count: entries.length, onStep: moveBy };

  return (
    <div className={styles.page}>
      <DocumentTitle title={entry.scarf.designName} />
      <div className={styles.topBar}>
        <BackLink to={appendQuery('/')} state={{ closedScarfId: entry.id }}>
          Collection
        </BackLink>
        <p role="status" className={styles.position}>
          {formatPosition(index, entries.length)}
        </p>
        <StepButton offset={-1} {...stepProps} />
        <StepButton offset={1} {...stepProps} />
      </div>
      <article key={entry.id} className={styles.columns}>
        <PhotoViewer entry={entry} />
        <ScarfDescription entry={entry} />
      </article>
    </div>
  );
}
