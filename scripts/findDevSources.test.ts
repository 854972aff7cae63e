import { findDevSources } from './findDevSources';

it.each([
  '/dev/billing/createFakeBilling.ts',
  '../../../test/fakes/createFakeStorage.ts',
  '/src/a.test.tsx',
])('reports %s', (source) => {
  expect(findDevSources([source])).toEqual([source]);
});

it.each(['/src/services/createDeviceServices.ts', '../../node_modules/library/dev/index.js'])(
  'accepts %s',
  (source) => {
    expect(findDevSources([source])).toEqual([]);
  },
);
