import { screen } from '@testing-library/react-native';

import { createFakeAppServices } from '../fakes/createFakeAppServices';
import { pressButton, renderApp } from '../utils/renderApp';
import { createTestEntries } from '../utils/testEntries';

it('opens the collection on Retry after storage failed to open', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = createFakeAppServices();
  jest
    .spyOn(services.storage, 'getItemsByPrefix')
    .mockRejectedValueOnce(new Error('Database is locked'));
  await renderApp({ services, entries: createTestEntries(1) });

  await pressButton('Retry');

  expect(await screen.findByText('Scarf 1')).toBeOnTheScreen();
});
