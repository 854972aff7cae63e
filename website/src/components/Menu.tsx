import { DropdownMenu } from 'radix-ui';
import type { ReactElement, ReactNode } from 'react';

import { Icon } from './Icon';
import styles from './Menu.module.css';

interface MenuProps {
  /** A button. */
  trigger: ReactElement;
  children: ReactNode;
}

export function Menu({ trigger, children }: MenuProps): ReactElement {
  return (
    // A modal menu injects a style element, which the Content-Security-Policy refuses.
    <DropdownMenu.Root modal={false}>
      <DropdownMenu.Trigger asChild>{trigger}</DropdownMenu.Trigger>
      <DropdownMenu.Content
        loop
        align="end"
        sideOffset={8}
        collisionPadding={12}
        className={styles.menu}
      >
        {children}
      </DropdownMenu.Content>
    </DropdownMenu.Root>
  );
}

interface MenuItemProps {
  icon?: string;
  onSelect: () => void;
  children: ReactNode;
}

export function MenuItem({ icon, onSelect, children }: MenuItemProps): ReactElement {
  return (
    <DropdownMenu.Item className={styles.item} onSelect={onSelect}>
      {icon && <Icon icon={icon} className={styles.icon} />}
      {children}
    </DropdownMenu.Item>
  );
}

export function MenuSeparator(): ReactElement {
  return <DropdownMenu.Separator className={styles.separator} />;
}
