import { searchCurrencies } from './searchCurrencies';

it('lists the selected currency, then the common ones, then the others by name', () => {
  const names = searchCurrencies('dollar', 'NZD').map((currency) => currency.name);

  expect(names.slice(0, 4)).toEqual([
    'New Zealand Dollar',
    'US Dollar',
    'Australian Dollar',
    'Bahamian Dollar',
  ]);
});
