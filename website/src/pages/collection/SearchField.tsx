import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { closeCircle, searchOutline } from 'ionicons/icons';
import { useRef, type ReactElement } from 'react';

import styles from './SearchField.module.css';
import { useCollectionUrl } from './useCollectionUrl';
import { TextField } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { useShortcuts } from '../../hooks/useShortcuts';
import { useQueryStore } from '../../hooks/useStores';

export function SearchField(): ReactElement {
  const { changeQuery } = useCollectionUrl();
  const searchText = useQueryStore((state) => state.searchText);
  const inputRef = useRef<HTMLInputElement>(null);

  function focusInput(): void {
    inputRef.current?.focus();
    inputRef.current?.select();
  }

  function clearSearch(): void {
    changeQuery({ searchText: '' });
    focusInput();
  }

  useShortcuts({ '/': focusInput });

  return (
    <div role="search" className={styles.search}>
      <TextField
        ref={inputRef}
        type="search"
        label={ACTION_LABELS.searchScarves}
        isLabelHidden
        placeholder={ACTION_LABELS.searchScarves}
        aria-keyshortcuts="/"
        autoComplete="off"
        spellCheck={false}
        value={searchText}
        onChange={(event) => changeQuery({ searchText: event.target.value })}
        onKeyDown={(event) => {
          if (event.key !== 'Escape' || event.nativeEvent.isComposing) return;
          if (searchText === '') event.currentTarget.blur();
          else clearSearch();
        }}
      />
      <Icon icon={searchOutline} size={18} className={styles.searchIcon} />
      {searchText === '' ? (
        <kbd aria-hidden className={styles.shortcut}>
          /
        </kbd>
      ) : (
        <button
          type="button"
          aria-label={ACTION_LABELS.clearSearch}
          className={styles.clearButton}
          onClick={clearSearch}
        >
          <Icon icon={closeCircle} size={18} />
        </button>
      )}
    </div>
  );
}
