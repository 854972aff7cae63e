import { useId, type ReactElement, type ReactNode } from 'react';

import styles from './ChoiceTiles.module.css';

interface ChoiceTilesProps<Value extends string> {
  label: string;
  options: readonly { value: Value; title: ReactNode; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function ChoiceTiles<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceTilesProps<Value>): ReactElement {
  const groupName = useId();
  return (
    <div role="radiogroup" aria-label={label} className={styles.tiles}>
      {options.map((option) => (
        <label key={option.value} className={styles.tile}>
          <input
            type="radio"
            name={groupName}
            checked={option.value === value}
            onChange={() => onChange(option.value)}
          />
          <strong>{option.title}</strong> <span className={styles.label}>{option.label}</span>
        </label>
      ))}
    </div>
  );
}
