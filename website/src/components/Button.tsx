import { clsx } from 'clsx';
import type { ComponentProps, ReactElement } from 'react';
import { Link, type LinkProps } from 'react-router';

import styles from './Button.module.css';
import { Icon } from './Icon';
import { Spinner } from './Spinner';

interface AppearanceProps {
  variant?: 'primary' | 'secondary' | 'text' | 'danger' | 'dangerText';
  size?: 'small' | 'medium' | 'large';
  icon?: string;
}

interface ButtonProps extends AppearanceProps, ComponentProps<'button'> {
  /** Shows a spinner and ignores clicks. Unlike `disabled`, it keeps the keyboard focus. */
  isBusy?: boolean;
}

export function Button({
  variant = 'primary',
  size = 'medium',
  icon,
  isBusy = false,
  className,
  children,
  onClick,
  ...buttonProps
}: ButtonProps): ReactElement {
  return (
    <button
      type="button"
      aria-disabled={isBusy || undefined}
      className={clsx(styles.button, styles[variant], styles[size], className)}
      onClick={isBusy ? (event) => event.preventDefault() : onClick}
      {...buttonProps}
    >
      {isBusy ? <Spinner /> : icon && <Icon icon={icon} />}
      {children}
    </button>
  );
}

export function ButtonLink({
  variant = 'primary',
  size = 'medium',
  icon,
  className,
  children,
  ...linkProps
}: AppearanceProps & LinkProps): ReactElement {
  return (
    <Link className={clsx(styles.button, styles[variant], styles[size], className)} {...linkProps}>
      {icon && <Icon icon={icon} />}
      {children}
    </Link>
  );
}

interface IconButtonProps extends ComponentProps<'button'> {
  icon: string;
  label: string;
  variant?: 'raised' | 'text';
}

export function IconButton({
  icon,
  label,
  variant = 'raised',
  className,
  ...buttonProps
}: IconButtonProps): ReactElement {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className={clsx(styles.button, styles.round, styles[variant], className)}
      {...buttonProps}
    >
      <Icon icon={icon} />
    </button>
  );
}
