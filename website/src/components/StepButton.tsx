import { chevronBack, chevronForward } from 'ionicons/icons';
import type { ReactElement } from 'react';

import { IconButton } from './Button';

interface StepButtonProps {
  offset: -1 | 1;
  /** What is stepped through, such as "scarf". */
  noun: string;
  index: number;
  count: number;
  className?: string;
  onStep: (offset: number) => void;
}

/** At either end it stays focusable, so that the keyboard focus is not lost. */
export function StepButton({
  offset,
  noun,
  index,
  count,
  className,
  onStep,
}: StepButtonProps): ReactElement {
  const hasTarget = index + offset >= 0 && index + offset < count;
  return (
    <IconButton
      icon={offset < 0 ? chevronBack : chevronForward}
      label={`${offset < 0 ? 'Previous' : 'Next'} ${noun}`}
      aria-disabled={!hasTarget}
      className={className}
      onClick={hasTarget ? () => onStep(offset) : undefined}
    />
  );
}
