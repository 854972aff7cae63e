import { getSignInErrorText } from '@silkfold/core/account/signInText';

import { countRequests, createGuestDevice, EMAIL, MINUTE_MS } from './testDevice';
import { createFakeServer } from '../../fakes/createFakeServer';

const START_TIME = Date.UTC(2026, 0, 5, 9);
const WRONG_CODE = '000000';

async function createGuest() {
  const server = createFakeServer(() => START_TIME);
  return { server, device: await createGuestDevice(server) };
}

async function createGuestWithCode() {
  const { server, device } = await createGuest();
  await device.signInState.requestCode(EMAIL);
  return { server, device, code: server.getLatestCode(EMAIL) };
}

describe('requestCode', () => {
  test('normalises the address and starts the resend interval', async () => {
    const { device } = await createGuest();

    expect(await device.signInState.requestCode(' Ada@Example.com ')).toBe(true);
    expect(device.signInState).toMatchObject({
      email: EMAIL,
      resendAvailableAt: START_TIME + MINUTE_MS,
    });
  });

  test.each([
    ['  ', 'missing-email'],
    ['ada@example', 'invalid-email'],
    ['ada@example.com, grace@example.com', 'invalid-email'],
  ])('rejects "%s" as %s without a request', async (emailText, error) => {
    const { device } = await createGuest();

    expect(await device.signInState.requestCode(emailText)).toBe(false);
    expect(device.signInState.error).toBe(error);
    expect(device.backend.requests).toEqual([]);
  });

  test('continues to code entry when a code was sent within the resend interval', async () => {
    const { server, device } = await createGuestWithCode();
    server.advanceTime(20_000);
    await device.restart();

    expect(await device.signInState.requestCode(EMAIL)).toBe(true);
    expect(device.signInState).toMatchObject({
      email: EMAIL,
      error: 'resend-throttled',
      resendAvailableAt: START_TIME + MINUTE_MS,
    });
  });

  test.each(['unreachable', 'mail-unavailable', 'rate-limited'])('reports %s', async (reason) => {
    const { device } = await createGuest();
    device.backend.failNextRequest('requestCode', reason);

    expect(await device.signInState.requestCode(EMAIL)).toBe(false);
    expect(device.signInState).toMatchObject({ email: null, error: reason, pendingRequest: null });
  });
});

describe('verifyCode', () => {
  test('starts a session that survives a restart', async () => {
    const { device, code } = await createGuestWithCode();

    await device.signInState.verifyCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`);
    await device.restart();

    expect(device.accountState.session).toEqual({
      userId: 'user1',
      email: EMAIL,
      signedInAt: START_TIME,
    });
  });

  test('reports a wrong code', async () => {
    const { device } = await createGuestWithCode();

    expect(await device.signInState.verifyCode(WRONG_CODE)).toBe(false);
    expect(getSignInErrorText(device.signInState, START_TIME)).toBe('Code not recognised');
  });

  test('reports a code that is 10 minutes old as expired', async () => {
    const { server, device, code } = await createGuestWithCode();
    server.advanceTime(10 * MINUTE_MS);

    await device.signInState.verifyCode(code);

    expect(device.signInState.error).toBe('expired-code');
  });

  test('offers a new code at once when a lost response has spent the last one', async () => {
    const { device, code } = await createGuestWithCode();
    device.backend.dropNextResponse('verifyCode');
    await device.signInState.verifyCode(code);

    await device.signInState.verifyCode(code);

    expect(device.signInState).toMatchObject({ error: 'expired-code', resendAvailableAt: 0 });
  });

  test('sends no request for fewer than six digits', async () => {
    const { device } = await createGuestWithCode();

    await device.signInState.verifyCode('12345');

    expect(device.signInState.error).toBe('incomplete-code');
    expect(device.backend.requests).not.toContain('verifyCode');
  });

  test('sends one request when submitted twice at once', async () => {
    const { device } = await createGuestWithCode();
    const { verifyCode } = device.signInState;

    await Promise.all([verifyCode(WRONG_CODE), verifyCode(WRONG_CODE)]);

    expect(countRequests(device.backend.requests, 'verifyCode')).toBe(1);
  });

  test.each([
    [0, 'Too many attempts. Try again in 15 minutes.'],
    [14.9, 'Too many attempts. Try again in 1 minute.'],
    [15, null],
  ])(
    'describes the lock %d minutes after the fifth wrong code',
    async (minuteCount, expectedText) => {
      const { device } = await createGuestWithCode();

      for (const code of Array(5).fill(WRONG_CODE)) await device.signInState.verifyCode(code);

      expect(getSignInErrorText(device.signInState, START_TIME + minuteCount * MINUTE_MS)).toBe(
        expectedText,
      );
    },
  );

  test('stays signed out when the session cannot be stored', async () => {
    const { device, code } = await createGuestWithCode();
    device.services.storage.isDiskFull = true;

    await device.signInState.verifyCode(code);

    expect(device.signInState.error).toBe('storage-failed');
    expect(device.accountState.session).toBeNull();
    expect(await device.backend.auth.getCurrentUser()).toBeNull();
  });
});
