import { createLazyBackend } from './createLazyBackend';

const USER = { userId: 'user1', email: 'ada@example.com' };

function createTestLoader() {
  return jest.fn().mockResolvedValue({ auth: { getCurrentUser: async () => USER } });
}

it('loads once, at the first call', async () => {
  const loadBackend = createTestLoader();
  const { auth } = createLazyBackend(loadBackend);
  expect(loadBackend).not.toHaveBeenCalled();

  const users = await Promise.all([auth.getCurrentUser(), auth.getCurrentUser()]);

  expect(users).toEqual([USER, USER]);
  expect(loadBackend).toHaveBeenCalledTimes(1);
});

it('reports a failed load as unreachable, and loads again at the next call', async () => {
  const { auth } = createLazyBackend(
    createTestLoader().mockRejectedValueOnce(new TypeError('Failed to fetch')),
  );

  await expect(auth.getCurrentUser()).rejects.toMatchObject({ reason: 'unreachable' });
  expect(await auth.getCurrentUser()).toEqual(USER);
});
