import { extractCodeDigits } from '@silkfold/core/account/signInInput';
import { SIGN_IN_TEXT } from '@silkfold/core/account/signInText';
import { SIGN_IN_CODE_LENGTH } from '@silkfold/core/backend/callables';
import { clsx } from 'clsx';
import { useId, useState, type ReactElement, type Ref } from 'react';

import styles from './CodeInput.module.css';
import { FieldError } from '../../components/Field';

interface CodeInputProps {
  ref: Ref<HTMLInputElement>;
  code: string;
  errorText: string | null;
  isReadOnly: boolean;
  onChange: (code: string) => void;
}

/** One transparent input covers the digit cells, so paste, autofill and screen readers see a single field. */
export function CodeInput({
  ref,
  code,
  errorText,
  isReadOnly,
  onChange,
}: CodeInputProps): ReactElement {
  const errorId = useId();
  const [digitCountAfterCaret, setDigitCountAfterCaret] = useState(0);
  const caretIndex = Math.max(0, code.length - digitCountAfterCaret);
  const activeIndex = Math.min(caretIndex, SIGN_IN_CODE_LENGTH - 1);

  return (
    <>
      <div className={styles.cells}>
        <input
          ref={ref}
          autoFocus
          aria-label={SIGN_IN_TEXT.codeLabel}
          aria-invalid={errorText !== null}
          aria-describedby={errorText === null ? undefined : errorId}
          inputMode="numeric"
          autoComplete="one-time-code"
          readOnly={isReadOnly}
          value={code}
          className={styles.input}
          onChange={(event) => onChange(extractCodeDigits(event.target.value))}
          onSelect={({ currentTarget: { value, selectionStart } }) =>
            setDigitCountAfterCaret(value.length - (selectionStart ?? 0))
          }
          onPaste={(event) => {
            event.preventDefault();
            if (!isReadOnly) onChange(extractCodeDigits(event.clipboardData.getData('text')));
          }}
        />
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <span
            key={index}
            aria-hidden
            className={clsx(styles.cell, index === activeIndex && styles.active)}
          >
            {code[index]}
          </span>
        ))}
      </div>
      {errorText !== null && <FieldError id={errorId}>{errorText}</FieldError>}
    </>
  );
}
