import {
  cloneElement,
  useId,
  type ComponentProps,
  type KeyboardEvent,
  type ReactElement,
  type ReactNode,
} from 'react';

import { Icon } from './Icon';
import styles from './Menu.module.css';

interface MenuProps {
  trigger: ReactElement<ComponentProps<'button'>>;
  children: ReactNode;
}

/** A popover: the browser positions it, dismisses it and returns the focus to `trigger`. */
export function Menu({ trigger, children }: MenuProps): ReactElement {
  const triggerId = useId();
  const menuId = useId();
  return (
    <>
      {cloneElement(trigger, { id: triggerId, popoverTarget: menuId, 'aria-haspopup': 'menu' })}
      <div
        id={menuId}
        popover="auto"
        role="menu"
        aria-labelledby={triggerId}
        className={styles.menu}
        onToggle={({ currentTarget, newState }) => {
          if (newState === 'open') listItems(currentTarget)[0]?.focus();
        }}
        onKeyDown={handleKeyDown}
        onClickCapture={({ currentTarget }) => currentTarget.hidePopover()}
      >
        {children}
      </div>
    </>
  );
}

function listItems(menu: HTMLElement): HTMLElement[] {
  return [...menu.querySelectorAll<HTMLElement>('[role=menuitem]')];
}

function handleKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const items = listItems(event.currentTarget);
  const index = items.findIndex((item) => item === event.target);
  const targetIndex = { ArrowDown: index + 1, ArrowUp: index - 1, Home: 0, End: -1 }[event.key];
  if (event.key === 'Tab') event.currentTarget.hidePopover();
  if (targetIndex === undefined) return;
  event.preventDefault();
  items.at(targetIndex % items.length)?.focus();
}

interface MenuItemProps {
  icon?: string;
  onSelect: () => void;
  children: ReactNode;
}

export function MenuItem({ icon, onSelect, children }: MenuItemProps): ReactElement {
  return (
    <button type="button" role="menuitem" className={styles.item} onClick={onSelect}>
      {icon && <Icon icon={icon} className={styles.icon} />}
      {children}
    </button>
  );
}

export function MenuSeparator(): ReactElement {
  return <hr className={styles.separator} />;
}
