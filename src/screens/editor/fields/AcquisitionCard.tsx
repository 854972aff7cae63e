import type { ReactNode } from 'react';

import { DateField } from './DateField';
import { PriceField } from './PriceField';
import { SuggestingTextField } from './SuggestingTextField';
import { Card } from '../../../components/Card';
import { CardTitle } from '../CardTitle';

export function AcquisitionCard(): ReactNode {
  return (
    <Card>
      <CardTitle>Acquisition</CardTitle>
      <DateField />
      <SuggestingTextField name="source" nextName="price" />
      <PriceField />
    </Card>
  );
}
