import type { ReactElement } from 'react';

const LONG_NAME_LENGTH = 48;

interface ScarfHeadingProps {
  designName: string;
  className: string | undefined;
}

/** The h1 of a scarf. A long name is set smaller than `className` specifies. */
export function ScarfHeading({ designName, className }: ScarfHeadingProps): ReactElement {
  const font = designName.length > LONG_NAME_LENGTH ? 'var(--type-title)' : undefined;
  return (
    <h1 className={className} style={{ font }}>
      {designName}
    </h1>
  );
}
