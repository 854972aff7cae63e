import { logger } from 'firebase-functions/logger';
import { once } from 'node:events';
import { inspect } from 'node:util';
import { SMTPServer } from 'smtp-server';

import { assertRefused, readCollection, readDatabase } from './setUpServer';
import { createTestMailer, getOutcomes, setUpSignIn } from './setUpSignIn';
import { findOrCreateAccount } from '../../../functions/src/account/accounts';
import { HOUR_MS, MINUTE_MS } from '../../../functions/src/durations';
import { requestCode } from '../../../functions/src/signIn/requestCode';
import { BACKEND_HOST, createTestEmail, readMessages } from '../../runner/testBackend';

const { context, sendCode, submitCode } = setUpSignIn();

test('emails a six-digit code to the trimmed, lower-case address', async () => {
  await requestCode(context, createTestMailer(), { email: ` ${context.email.toUpperCase()}\n` });
  expect(await readMessages(context.email)).toEqual([
    {
      to: context.email,
      subject: expect.stringMatching(/^\d{6} is your Silkfold code$/),
      text: expect.stringContaining('within 10 minutes'),
    },
  ]);
});

test('delivers to an address with an apostrophe and a plus sign', async () => {
  expect(await sendCode(`o'brien+${context.email}`)).toMatch(/^\d{6}$/);
});

test.each([
  null,
  {},
  { email: 'ada' },
  { email: ['ada@example.com'] },
  { email: 'ada@example.com, eve@example.com' },
  { email: 'Ada <ada@example.com>' },
  { email: 'ada@example.com\r\nBcc: eve@example.com' },
])('refuses %j with invalid-email', (data) =>
  assertRefused(requestCode(context, createTestMailer(), data), 'invalid-email'),
);

test('stores neither the code, the email address nor the caller address', async () => {
  const code = await sendCode();
  const storedText = JSON.stringify(await readDatabase(context));
  expect(storedText).not.toMatch(new RegExp(`\\b${code}\\b`));
  expect(storedText).not.toContain(context.email);
  expect(storedText).not.toContain(context.callerAddress);
});

test('creates no account', async () => {
  await sendCode();
  expect(await readCollection(context, 'accounts')).toEqual([]);
});

test('answers alike whether or not the account exists', async () => {
  await findOrCreateAccount(context, context.email);
  const mailer = createTestMailer();
  expect(await requestCode(context, mailer, { email: context.email })).toBeNull();
  expect(await requestCode(context, mailer, { email: createTestEmail() })).toBeNull();
});

describe('limits', () => {
  test('refuses a resend within 60 seconds, with the time left', async () => {
    await sendCode();
    context.time += 59_000;
    await assertRefused(sendCode(), 'resend-throttled', { retryAfterMs: 1000 });
  });

  test('allows a resend after 60 seconds', async () => {
    await sendCode();
    context.time += 60_000;
    await sendCode();
    expect(await readMessages(context.email)).toHaveLength(2);
  });

  test('allows a new code directly after a sign-in', async () => {
    await submitCode(await sendCode());
    await sendCode();
    expect(await readMessages(context.email)).toHaveLength(2);
  });

  test('sends one email for parallel requests', async () => {
    const outcomes = await getOutcomes([sendCode(), sendCode(), sendCode()]);
    expect(outcomes).toEqual(['accepted', 'resend-throttled', 'resend-throttled']);
    expect(await readMessages(context.email)).toHaveLength(1);
  });

  test('refuses an 11th code for one address until the first is a day old', async () => {
    for (let sendCount = 0; sendCount < 10; sendCount++) {
      await sendCode();
      context.time += HOUR_MS;
    }
    await assertRefused(sendCode(), 'rate-limited', { retryAfterMs: 14 * HOUR_MS });

    context.time += 14 * HOUR_MS;
    await expect(sendCode()).resolves.toHaveLength(6);
  });

  describe('a caller at its hourly limit', () => {
    beforeEach(async () => {
      context.limits = { ...context.limits, maxRequestsPerCallerPerHour: 2 };
      await sendCode(createTestEmail());
      await sendCode(createTestEmail());
    });

    test('is refused for any address', () =>
      assertRefused(sendCode(), 'rate-limited', { retryAfterMs: HOUR_MS }));

    test('cannot submit a code', () => assertRefused(submitCode('123456'), 'rate-limited'));

    test('does not affect another caller', async () => {
      context.callerAddress = '192.0.2.2';
      await expect(sendCode()).resolves.toHaveLength(6);
    });

    test('is served in the next hour', async () => {
      context.time += HOUR_MS;
      await expect(sendCode()).resolves.toHaveLength(6);
    });
  });
});

describe('SMTP failure', () => {
  let smtpServer;
  let requestUndeliverableCode;

  beforeEach(async () => {
    jest.spyOn(logger, 'error').mockImplementation(() => {});
    smtpServer = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onRcptTo: ({ address }, _, callback) => callback(new Error(`No mailbox for ${address}`)),
    }).listen(0, BACKEND_HOST);
    await once(smtpServer, 'listening');
    const mailer = createTestMailer(smtpServer.address().port);
    requestUndeliverableCode = () => requestCode(context, mailer, { email: context.email });
  });

  afterEach(() => {
    smtpServer.close();
  });

  test('refuses with mail-unavailable when the server is down', async () => {
    await once(smtpServer.close(), 'close');
    await assertRefused(requestUndeliverableCode(), 'mail-unavailable');
  });

  test('does not start the resend interval', async () => {
    await assertRefused(requestUndeliverableCode(), 'mail-unavailable');
    await expect(sendCode()).resolves.toHaveLength(6);
  });

  test('leaves the previous code valid', async () => {
    const code = await sendCode();
    context.time += MINUTE_MS;
    await assertRefused(requestUndeliverableCode(), 'mail-unavailable');
    await expect(submitCode(code)).resolves.toHaveProperty('token');
  });

  test('logs the response code without the address', async () => {
    await assertRefused(requestUndeliverableCode(), 'mail-unavailable');
    const loggedText = inspect(logger.error.mock.calls, { depth: null });
    expect(loggedText).toContain('responseCode 550');
    expect(loggedText).not.toContain(context.email);
  });
});
