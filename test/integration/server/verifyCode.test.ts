import { assertRefused, readCollection } from './setUpServer';
import { getOutcomes, setUpSignIn } from './setUpSignIn';
import { MINUTE_MS } from '../../../functions/src/durations';
import { createTestEmail, createWrongCode } from '../../runner/testBackend';

const { context, sendCode, submitCode } = setUpSignIn();

async function submitWrongCodes(code, attemptCount) {
  const outcomes = [];
  for (let index = 0; index < attemptCount; index++) {
    outcomes.push(...(await getOutcomes([submitCode(createWrongCode(code))])));
  }
  return outcomes;
}

/** Returns the uid in the custom token. */
async function signIn(email = context.email) {
  const { token } = await submitCode(await sendCode(email), email);
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString()).uid;
}

describe('account', () => {
  test('is created with a verified Auth user on the first sign-in', async () => {
    const { email, time, auth } = context;
    const uid = await signIn();
    expect(await readCollection(context, 'accounts')).toEqual([{ email, createdAt: time }]);
    expect(await auth.getUser(uid)).toMatchObject({ email, emailVerified: true });
  });

  test('is the same on the second sign-in', async () => {
    expect(await signIn()).toBe(await signIn());
  });

  test('is not an Auth user that somebody registered with the address', async () => {
    const { uid } = await context.auth.createUser({ email: context.email, password: 'password' });
    expect(await signIn()).not.toBe(uid);
  });

  test('is not the account of a user who changed their Auth email to the address', async () => {
    const otherEmail = createTestEmail();
    const otherUid = await signIn(otherEmail);
    await context.auth.updateUser(otherUid, { email: context.email });

    expect(await signIn()).not.toBe(otherUid);
    expect(await signIn(otherEmail)).toBe(otherUid);
  });
});

describe('code', () => {
  test('is accepted with a differently typed address', async () => {
    const response = await submitCode(await sendCode(), ` ${context.email.toUpperCase()} `);
    expect(response).toEqual({ token: expect.any(String) });
  });

  test('is accepted just before 10 minutes', async () => {
    const code = await sendCode();
    context.time += 10 * MINUTE_MS - 1;
    await expect(submitCode(code)).resolves.toHaveProperty('token');
  });

  test('expires after 10 minutes', async () => {
    const code = await sendCode();
    context.time += 10 * MINUTE_MS;
    await assertRefused(submitCode(code), 'expired-code');
  });

  test('is accepted once when submitted twice in parallel', async () => {
    const code = await sendCode();
    expect(await getOutcomes([submitCode(code), submitCode(code)])).toEqual([
      'accepted',
      'expired-code',
    ]);
  });

  test('is replaced by a resend', async () => {
    const firstCode = await sendCode();
    context.time += MINUTE_MS;
    const secondCode = await sendCode();
    await assertRefused(submitCode(firstCode), 'invalid-code');
    await expect(submitCode(secondCode)).resolves.toHaveProperty('token');
  });

  test('is refused for another address', async () => {
    await assertRefused(submitCode(await sendCode(), createTestEmail()), 'expired-code');
  });

  test.each([undefined, '', '12345', 'abcdef', 123456])('%j is refused', async (code) => {
    await sendCode();
    await assertRefused(submitCode(code), 'invalid-code');
  });
});

describe('lock', () => {
  test('does not start after 4 wrong codes', async () => {
    const code = await sendCode();
    expect(await submitWrongCodes(code, 4)).toEqual(Array(4).fill('invalid-code'));
    await expect(submitCode(code)).resolves.toHaveProperty('token');
  });

  test('refuses the right code after 5 wrong codes, with the time left', async () => {
    const code = await sendCode();
    await submitWrongCodes(code, 5);
    context.time += MINUTE_MS;
    await assertRefused(submitCode(code), 'email-locked', { retryAfterMs: 14 * MINUTE_MS });
  });

  test('starts at the 5th of 20 parallel wrong codes', async () => {
    const code = await sendCode();
    const attempts = Array.from({ length: 20 }, (_, index) =>
      submitCode(createWrongCode(code, index + 1)),
    );
    expect(await getOutcomes(attempts)).toEqual([
      ...Array(16).fill('email-locked'),
      ...Array(4).fill('invalid-code'),
    ]);
    await assertRefused(submitCode(code), 'email-locked');
  });

  test('counts wrong codes across a resend', async () => {
    await submitWrongCodes(await sendCode(), 4);
    context.time += MINUTE_MS;
    expect(await submitWrongCodes(await sendCode(), 1)).toEqual(['email-locked']);
  });

  test('refuses a resend', async () => {
    await submitWrongCodes(await sendCode(), 5);
    context.time += 5 * MINUTE_MS;
    await assertRefused(sendCode(), 'email-locked', { retryAfterMs: 10 * MINUTE_MS });
  });

  test('outlasts the code that was being guessed', async () => {
    const code = await sendCode();
    await submitWrongCodes(code, 5);
    context.time += 15 * MINUTE_MS;
    await assertRefused(submitCode(code), 'expired-code');
  });

  test('ends after 15 minutes with 5 new attempts', async () => {
    await submitWrongCodes(await sendCode(), 5);
    context.time += 15 * MINUTE_MS;
    const code = await sendCode();
    await submitWrongCodes(code, 4);
    await expect(submitCode(code)).resolves.toHaveProperty('token');
  });
});
