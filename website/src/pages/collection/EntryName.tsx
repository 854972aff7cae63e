import type { Scarf } from '@silkfold/core/scarf/schema';
import type { ReactElement } from 'react';
import { Link, useLocation } from 'react-router';

import styles from './EntryName.module.css';
import type { Selection } from './useSelection';
import { Checkbox } from '../../components/Checkbox';
import { useQueryPath } from '../../hooks/useQueryPath';

interface EntryNameProps {
  scarf: Scarf;
  index: number;
  selection: Selection;
}

/** A link to the scarf, or its checkbox in selection mode. Its click area covers the card or row. */
export function EntryName({ scarf, index, selection }: EntryNameProps): ReactElement {
  const appendQuery = useQueryPath();
  const locationState = useLocation().state as { closedScarfId?: string } | null;
  const name = (
    <span title={scarf.designName} className="truncate">
      {scarf.designName}
    </span>
  );

  if (selection.isActive) {
    return (
      <Checkbox
        data-item-index={index}
        className={styles.name}
        checked={selection.isSelected(scarf.id)}
        onChange={({ nativeEvent }) =>
          selection.toggleEntry(scarf.id, nativeEvent instanceof MouseEvent && nativeEvent.shiftKey)
        }
      >
        {name}
      </Checkbox>
    );
  }
  return (
    <Link
      ref={locationState?.closedScarfId === scarf.id ? restoreFocus : undefined}
      to={appendQuery(`/scarves/${scarf.id}`)}
      data-item-index={index}
      className={styles.name}
    >
      {name}
    </Link>
  );
}

function restoreFocus(link: HTMLAnchorElement | null): void {
  if (document.activeElement?.matches('body, main')) link?.focus({ preventScroll: true });
}
