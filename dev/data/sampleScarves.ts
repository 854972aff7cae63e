import type { ScarfFields } from '@silkfold/core/scarf/fields';

import sampleScarves from '../sample-collection/scarves.json';

export interface SeedScarf extends Partial<ScarfFields> {
  designName: string;
  /** Files in dev/sample-collection. */
  photoFileNames?: readonly string[];
}

export const SAMPLE_SCARVES = sampleScarves as readonly SeedScarf[];
