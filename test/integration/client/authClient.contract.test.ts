import {
  BACKEND_IMPLEMENTATIONS,
  createSignedInBackend,
  expectRefusal,
} from './backendImplementations';
import { createTestEmail, createWrongCode } from '../../runner/testBackend';

describe.each(BACKEND_IMPLEMENTATIONS)('AuthClient of $name', (implementation) => {
  async function requestCode() {
    const { auth } = implementation.createBackend();
    const email = createTestEmail();
    await auth.requestCode(email);
    const code = await implementation.readCode(email);
    return { auth, email, code, wrongCode: createWrongCode(code) };
  }

  it('has a user from verifyCode until signOut', async () => {
    const { auth, email, code } = await requestCode();
    expect(await auth.getCurrentUser()).toBeNull();

    const user = await auth.verifyCode(email, code);
    expect(user).toEqual({ userId: expect.any(String), email });
    expect(await auth.getCurrentUser()).toEqual(user);

    await auth.signOut();
    expect(await auth.getCurrentUser()).toBeNull();
  });

  it('refuses an invalid address', async () => {
    await expectRefusal(implementation.createBackend().auth.requestCode('ada@'), 'invalid-email');
  });

  it('reports the time left when a code is requested too soon', async () => {
    const { auth, email } = await requestCode();

    const { reason, retryAfterMs } = await auth.requestCode(email).catch((error) => error);

    expect(reason).toBe('resend-throttled');
    expect(Math.ceil(retryAfterMs / 60_000)).toBe(1);
  });

  it('refuses a code that was already used', async () => {
    const { auth, email, code } = await requestCode();
    await auth.verifyCode(email, code);
    await auth.signOut();

    await expectRefusal(auth.verifyCode(email, code), 'expired-code');
  });

  it('locks the address for 15 minutes at the fifth wrong code', async () => {
    const { auth, email, wrongCode } = await requestCode();
    for (let attempt = 1; attempt <= 4; attempt += 1) {
      await expectRefusal(auth.verifyCode(email, wrongCode), 'invalid-code');
    }

    await expect(auth.verifyCode(email, wrongCode)).rejects.toMatchObject({
      reason: 'email-locked',
      retryAfterMs: 15 * 60_000,
    });
  });

  it('signs out after deleteAccount, and refuses the other sessions of that account', async () => {
    const { auth, email, userId } = await createSignedInBackend(implementation);
    const otherDevice = await createSignedInBackend(implementation, email);
    expect(await otherDevice.remoteStore.hasAccount(userId)).toBe(true);

    await auth.deleteAccount();

    expect(await auth.getCurrentUser()).toBeNull();
    expect(await otherDevice.remoteStore.hasAccount(userId)).toBe(false);
    await expectRefusal(otherDevice.remoteStore.readServerTime(userId), 'permission-denied');
    await expectRefusal(otherDevice.auth.deleteAccount(), 'account-deleted');
  });

  it('refuses deleteAccount without a session', async () => {
    await expectRefusal(implementation.createBackend().auth.deleteAccount(), 'unauthenticated');
  });
});
