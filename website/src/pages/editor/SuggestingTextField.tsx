import { getSuggestions, type SuggestionField } from '@silkfold/core/editor/suggestions';
import { timeOutline } from 'ionicons/icons';
import { useId, useState, type KeyboardEvent, type ReactElement } from 'react';

import { useFieldProps } from './FormTextField';
import styles from './SuggestingTextField.module.css';
import { TextField } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { useQueryStore } from '../../hooks/useStores';

const CLOSED_LIST = { isOpen: false, activeIndex: -1 };
const OPEN_LIST = { isOpen: true, activeIndex: -1 };

/** A combobox that offers the values already in the collection. A datalist would not ignore accents. */
export function SuggestingTextField({ name }: { name: SuggestionField }): ReactElement {
  const listId = useId();
  const field = useFieldProps(name);
  const entries = useQueryStore((state) => state.sortedEntries);
  const [{ isOpen, activeIndex }, setList] = useState(CLOSED_LIST);
  const suggestions = isOpen ? getSuggestions(entries, name, field.value) : [];
  const activeSuggestion = suggestions[activeIndex];

  function selectSuggestion(suggestion: string): void {
    field.onChange(suggestion);
    setList(CLOSED_LIST);
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.nativeEvent.isComposing) return;
    if (event.key === 'ArrowDown') {
      setList({
        isOpen: true,
        activeIndex: activeIndex + 1 < suggestions.length ? activeIndex + 1 : 0,
      });
    } else if (event.key === 'ArrowUp') {
      setList({
        isOpen: true,
        activeIndex: (activeIndex > 0 ? activeIndex : suggestions.length) - 1,
      });
    } else if (event.key === 'Enter' && activeSuggestion) {
      selectSuggestion(activeSuggestion);
    } else if (event.key === 'Escape') {
      setList(CLOSED_LIST);
    } else {
      return;
    }
    event.preventDefault();
  }

  return (
    <div className={styles.container}>
      <TextField
        {...field}
        role="combobox"
        autoComplete="off"
        aria-autocomplete="list"
        aria-controls={listId}
        aria-expanded={suggestions.length > 0}
        aria-activedescendant={activeSuggestion && `${listId}-${activeIndex}`}
        onInput={() => setList(OPEN_LIST)}
        onClick={() => setList(OPEN_LIST)}
        onBlur={() => setList(CLOSED_LIST)}
        onKeyDown={handleKeyDown}
      />
      <ul
        id={listId}
        role="listbox"
        aria-label="From your collection"
        hidden={suggestions.length === 0}
        className={styles.list}
        // The input keeps the focus, so that the list is still open when the click arrives.
        onMouseDown={(event) => event.preventDefault()}
      >
        {suggestions.map((suggestion, index) => (
          <li
            key={suggestion}
            id={`${listId}-${index}`}
            role="option"
            aria-selected={index === activeIndex}
            className={styles.option}
            onClick={() => selectSuggestion(suggestion)}
          >
            <Icon icon={timeOutline} size={16} />
            <span className="truncate">{suggestion}</span>
          </li>
        ))}
      </ul>
    </div>
  );
}
