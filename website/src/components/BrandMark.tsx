import { createBrandMarkSvg } from '@silkfold/core/theme/brandMark';
import type { ReactElement } from 'react';

const MARKUP = { __html: createBrandMarkSvg('currentColor') };

interface BrandMarkProps {
  /** A CSS width. */
  size: number | string;
  className?: string;
}

export function BrandMark({ size, className }: BrandMarkProps): ReactElement {
  return (
    <span
      aria-hidden
      className={className}
      style={{ display: 'block', flex: 'none', width: size }}
      dangerouslySetInnerHTML={MARKUP}
    />
  );
}
