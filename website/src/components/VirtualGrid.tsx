import { useWindowVirtualizer } from '@tanstack/react-virtual';
import { clsx } from 'clsx';
import {
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type KeyboardEvent,
  type ReactElement,
  type ReactNode,
} from 'react';

import styles from './VirtualGrid.module.css';

const OVERSCAN_ROW_COUNT = 2;

interface VirtualGridProps<Item> {
  items: readonly Item[];
  columnCount: number;
  role: 'list' | 'rowgroup';
  label?: string;
  /** Must set `--row-height`. */
  className: string | undefined;
  /** The arrow keys move the focus between the elements that have `data-item-index`. */
  renderItem: (item: Item, index: number) => ReactNode;
}

/**
 * Mounts only the rows near the viewport. CSS computes the total height, so it is already
 * correct when the router restores the scroll position, before anything has been measured.
 */
export function VirtualGrid<Item>({
  items,
  columnCount,
  role,
  label,
  className,
  renderItem,
}: VirtualGridProps<Item>): ReactElement {
  const gridRef = useRef<HTMLDivElement>(null);
  const [rowHeight, setRowHeight] = useState(300);
  const [offsetTop, setOffsetTop] = useState(0);
  const rowCount = Math.ceil(items.length / columnCount);
  const virtualizer = useWindowVirtualizer({
    count: rowCount,
    estimateSize: () => rowHeight,
    scrollMargin: offsetTop,
    overscan: OVERSCAN_ROW_COUNT,
  });

  useLayoutEffect(() => {
    const grid = gridRef.current;
    if (!grid) return;
    const measureGrid = (): void => {
      setRowHeight(parseFloat(getComputedStyle(grid).gridAutoRows));
      setOffsetTop(grid.getBoundingClientRect().top + window.scrollY);
    };
    measureGrid();
    const observer = new ResizeObserver(measureGrid);
    observer.observe(grid, { box: 'border-box' });
    return () => observer.disconnect();
  }, []);

  useLayoutEffect(() => virtualizer.measure(), [virtualizer, rowHeight]);

  const rows = virtualizer.getVirtualItems();
  const firstRowIndex = rows[0]?.index ?? 0;
  const firstItemIndex = firstRowIndex * columnCount;
  const gridStyle = {
    '--column-count': columnCount,
    '--row-count': rowCount,
    '--first-row-index': firstRowIndex,
  } as CSSProperties;

  return (
    <div
      ref={gridRef}
      role={role}
      aria-label={label}
      className={clsx(styles.grid, className)}
      style={gridStyle}
      onKeyDown={(event) => moveFocus(event, columnCount)}
    >
      {items
        .slice(firstItemIndex, firstItemIndex + rows.length * columnCount)
        .map((item, offset) => renderItem(item, firstItemIndex + offset))}
    </div>
  );
}

function moveFocus(event: KeyboardEvent<HTMLElement>, columnCount: number): void {
  const offsetByKey: Record<string, number> = {
    ArrowLeft: -1,
    ArrowRight: 1,
    ArrowUp: -columnCount,
    ArrowDown: columnCount,
  };
  const offset = offsetByKey[event.key];
  if (offset === undefined || event.altKey || event.metaKey) return;
  const targetIndex = Number((event.target as HTMLElement).dataset.itemIndex) + offset;
  const target = event.currentTarget.querySelector<HTMLElement>(
    `[data-item-index="${targetIndex}"]`,
  );
  if (!target) return;
  event.preventDefault();
  target.focus({ preventScroll: true });
  target.closest('[role=listitem], [role=row]')?.scrollIntoView({ block: 'nearest' });
}
