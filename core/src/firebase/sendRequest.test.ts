import { FirebaseError } from 'firebase/app';

import { sendAuthenticatedRequest } from './sendRequest';

const TOKEN_REJECTION = new FirebaseError('functions/unauthenticated', 'Unauthenticated');

function createTestAuth() {
  return { authStateReady: jest.fn(), currentUser: { getIdToken: jest.fn() } };
}

it('forces a token refresh and sends again when the server rejects the token', async () => {
  const auth = createTestAuth();
  const send = jest.fn().mockRejectedValueOnce(TOKEN_REJECTION).mockResolvedValue('response');

  expect(await sendAuthenticatedRequest(auth, send)).toBe('response');
  expect(auth.currentUser.getIdToken).toHaveBeenLastCalledWith(true);
});

it('stops after one retry when the server also rejects the new token', async () => {
  const send = jest.fn().mockRejectedValue(TOKEN_REJECTION);

  await expect(sendAuthenticatedRequest(createTestAuth(), send)).rejects.toMatchObject({
    reason: 'unreachable',
  });
  expect(send).toHaveBeenCalledTimes(2);
});
