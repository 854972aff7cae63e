import { setUpServer } from './setUpServer';
import { HOUR_MS } from '../../../functions/src/durations';
import { SIGN_IN_LIMITS } from '../../../functions/src/signIn/limits';
import { createSmtpMailer } from '../../../functions/src/signIn/mailer';
import { requestCode } from '../../../functions/src/signIn/requestCode';
import { verifyCode } from '../../../functions/src/signIn/verifyCode';
import {
  BACKEND_HOST,
  BACKEND_PORTS,
  createTestEmail,
  readSignInCode,
} from '../../runner/testBackend';

export function createTestMailer(port = BACKEND_PORTS.smtp) {
  return createSmtpMailer({
    url: `smtp://${BACKEND_HOST}:${port}`,
    sender: 'hello@silkfold.example',
  });
}

/** Calls the sign-in handlers with the release limits, for `context.email` at `context.time`. */
export function setUpSignIn() {
  const context = setUpServer();

  beforeEach(() => {
    Object.assign(context, {
      hashKey: 'test-hash-key',
      limits: SIGN_IN_LIMITS,
      callerAddress: '192.0.2.1',
      email: createTestEmail(),
      time: Math.floor(context.time / HOUR_MS) * HOUR_MS,
    });
  });

  async function sendCode(email = context.email) {
    await requestCode({ ...context }, createTestMailer(), { email });
    return readSignInCode(email);
  }

  function submitCode(code, email = context.email) {
    return verifyCode({ ...context }, { email, code });
  }

  return { context, sendCode, submitCode };
}

/** Returns each promise's refusal reason, or `accepted`, sorted. */
export async function getOutcomes(promises) {
  const outcomes = promises.map((promise) =>
    promise.then(
      () => 'accepted',
      (error) => error.details?.reason ?? error.message,
    ),
  );
  return (await Promise.all(outcomes)).sort();
}
