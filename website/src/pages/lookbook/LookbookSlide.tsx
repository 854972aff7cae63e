import { formatLockedCount } from '@silkfold/core/collection/freeLimit';
import { formatPosition } from '@silkfold/core/content/counts';
import { formatByline } from '@silkfold/core/scarf/labels';
import { getCoverPhoto } from '@silkfold/core/scarf/photos';
import type { ScarfEntry } from '@silkfold/core/scarf/schema';
import { clsx } from 'clsx';
import { informationCircleOutline, lockClosed } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';

import { Filmstrip } from './Filmstrip';
import styles from './LookbookSlide.module.css';
import { useSwipe } from './useSwipe';
import { ButtonLink, IconButton } from '../../components/Button';
import { DocumentTitle } from '../../components/Page';
import { ScarfHeading } from '../../components/ScarfHeading';
import { ScarfImage } from '../../components/ScarfImage';
import { StepButton } from '../../components/StepButton';
import { useQueryPath } from '../../hooks/useQueryPath';
import { useScarfSequence } from '../../hooks/useScarfSequence';

/** Fills the named areas of LookbookPage's grid. */
export function LookbookSlide({ entry }: { entry: ScarfEntry }): ReactElement {
  const { id, designName, notes } = entry.scarf;
  const navigate = useNavigate();
  const appendQuery = useQueryPath();
  const { entries, index, lockedCount, moveBy } = useScarfSequence(entry, '/lookbook');
  const swipeHandlers = useSwipe(moveBy);
  const photo = getCoverPhoto(entry);
  const attribution = formatByline(entry.scarf);
  const stepProps = { noun: 'scarf', index, count: entries.length, onStep: moveBy };

  return (
    <>
      <DocumentTitle title={`${designName} · Lookbook`} />
      {photo && <ScarfImage scarfId={id} photo={photo} className={styles.backdrop} />}
      <p role="status" className={clsx('overline', styles.position)}>
        {formatPosition(index, entries.length)}
      </p>
      <IconButton
        icon={informationCircleOutline}
        label="Show details"
        className={styles.detailsButton}
        onClick={() => void navigate(appendQuery(`/scarves/${id}`))}
      />
      <article key={id} className={styles.slide} {...swipeHandlers}>
        <ScarfImage scarfId={id} photo={photo} variant="full" className={styles.image} />
        <div role="group" aria-label="Story" tabIndex={0} className={styles.text}>
          {attribution && <p className={clsx('overline', styles.attribution)}>{attribution}</p>}
          <ScarfHeading designName={designName} className={styles.name} />
          {notes && (
            <p dir="auto" className={styles.story}>
              {notes}
            </p>
          )}
          {lockedCount > 0 && index === entries.length - 1 && (
            <ButtonLink to="/premium" variant="secondary" size="small" icon={lockClosed}>
              {formatLockedCount(lockedCount)}
            </ButtonLink>
          )}
        </div>
      </article>
      <StepButton offset={-1} className={styles.previousButton} {...stepProps} />
      <StepButton offset={1} className={styles.nextButton} {...stepProps} />
      <Filmstrip entries={entries} index={index} onStep={moveBy} />
    </>
  );
}
