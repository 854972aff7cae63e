import { CURRENCIES } from '@silkfold/core/scarf/currencies';
import type { ReactElement } from 'react';

export function CurrencyOptions(): ReactElement[] {
  return CURRENCIES.map(({ code, name }) => (
    <option key={code} value={code}>{`${code} · ${name}`}</option>
  ));
}
