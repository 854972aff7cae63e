import { countSelectedFilters, EMPTY_FILTERS } from '@silkfold/core/collection/filters';
import { formatFilterButtonLabel } from '@silkfold/core/content/collection';
import { formatScarfCount } from '@silkfold/core/content/counts';
import { close, optionsOutline } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';

import styles from './FilterDrawer.module.css';
import { FilterPanel } from './FilterPanel';
import { useCollectionUrl } from './useCollectionUrl';
import { Button, IconButton } from '../../components/Button';
import { Modal } from '../../components/Modal';
import { useQueryStore } from '../../hooks/useStores';

/** The Filter button of a narrow window, and the drawer that it opens. */
export function FilterDrawer({ buttonClassName }: { buttonClassName: string }): ReactElement {
  const { changeQuery } = useCollectionUrl();
  const filterCount = useQueryStore((state) => countSelectedFilters(state.filters));
  const visibleCount = useQueryStore((state) => state.visibleEntries.length);
  const [isOpen, setIsOpen] = useState(false);
  const closeDrawer = (): void => setIsOpen(false);

  return (
    <>
      <Button
        variant="secondary"
        icon={optionsOutline}
        aria-haspopup="dialog"
        className={buttonClassName}
        onClick={() => setIsOpen(true)}
      >
        {formatFilterButtonLabel(filterCount)}
      </Button>
      {isOpen && (
        <Modal aria-label="Filter" className={styles.drawer} onClose={closeDrawer}>
          <div className={styles.header}>
            <h2 className={styles.title}>Filter</h2>
            <IconButton icon={close} label="Close" variant="text" onClick={closeDrawer} />
          </div>
          <div className={styles.body}>
            <FilterPanel />
          </div>
          <div className={styles.footer}>
            <Button
              variant="secondary"
              size="large"
              onClick={() => changeQuery({ filters: EMPTY_FILTERS })}
            >
              Clear
            </Button>
            <Button size="large" onClick={closeDrawer}>
              Show {formatScarfCount(visibleCount)}
            </Button>
          </div>
        </Modal>
      )}
    </>
  );
}
