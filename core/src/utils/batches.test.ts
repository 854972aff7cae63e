import { concatArrays } from './batches';

it('concatenates 200,000 arrays in order', () => {
  const numbers = Array.from({ length: 200_000 }, (_, index) => index);

  expect(concatArrays(numbers.map((number) => [number])).join()).toBe(numbers.join());
});
