import { clsx } from 'clsx';
import { alertCircle, chevronDown } from 'ionicons/icons';
import { useId, type ComponentProps, type ReactElement, type ReactNode } from 'react';

import styles from './Field.module.css';
import { Icon } from './Icon';

interface LabelProps {
  label: string;
  isLabelHidden?: boolean;
  hint?: ReactNode;
  /** Replaces the hint and marks the control invalid. */
  error?: string | null;
  /** Applies to the element around the label and the control. */
  className?: string;
}

interface ControlProps {
  id: string;
  className: string | undefined;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

/** Lays out a label, the control that `children` renders, and its hint or error. */
function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  className,
  children,
}: LabelProps & { children: (controlProps: ControlProps) => ReactNode }): ReactElement {
  const id = useId();
  const messageId = `${id}-message`;
  return (
    <div className={clsx(styles.field, className)}>
      <label htmlFor={id} className={isLabelHidden ? 'visually-hidden' : styles.label}>
        {label}
      </label>
      {children({
        id,
        className: styles.control,
        'aria-invalid': Boolean(error),
        'aria-describedby': error || hint ? messageId : undefined,
      })}
      {error && <FieldError id={messageId}>{error}</FieldError>}
      {!error && hint && (
        <p id={messageId} className={styles.hint}>
          {hint}
        </p>
      )}
    </div>
  );
}

export function FieldError({ id, children }: { id?: string; children: ReactNode }): ReactElement {
  return (
    <p id={id} role="alert" className={styles.error}>
      <Icon icon={alertCircle} size={18} />
      {children}
    </p>
  );
}

function splitProps<Props extends LabelProps>(
  props: Props,
): [LabelProps, Omit<Props, keyof LabelProps>] {
  const { label, isLabelHidden, hint, error, className, ...elementProps } = props;
  return [{ label, isLabelHidden, hint, error, className }, elementProps];
}

export function TextField(props: LabelProps & ComponentProps<'input'>): ReactElement {
  const [labelProps, inputProps] = splitProps(props);
  return <Field {...labelProps}>{(control) => <input {...control} {...inputProps} />}</Field>;
}

export function TextAreaField(props: LabelProps & ComponentProps<'textarea'>): ReactElement {
  const [labelProps, textAreaProps] = splitProps(props);
  return <Field {...labelProps}>{(control) => <textarea {...control} {...textAreaProps} />}</Field>;
}

export function SelectField(props: LabelProps & ComponentProps<'select'>): ReactElement {
  const [labelProps, selectProps] = splitProps(props);
  return (
    <Field {...labelProps}>
      {(control) => (
        <div className={styles.select}>
          <select {...control} {...selectProps} />
          <Icon icon={chevronDown} size={16} className={styles.chevron} />
        </div>
      )}
    </Field>
  );
}
