import { screen } from '@testing-library/react-native';

import { EMAIL, enterCode, renderGuestApp, sendCode } from '../utils/accountActions';
import { advanceTime, openTab, pressButton, renderApp } from '../utils/renderApp';

const MINUTE_MS = 60_000;
const WRONG_CODE = '000000';

async function renderCodeEntry() {
  const app = await renderGuestApp();
  await sendCode();
  return { ...app, code: app.server.getLatestCode(EMAIL) };
}

function findSignedInAccount() {
  return screen.findByRole('button', { name: 'Sync now' });
}

describe('the email form', () => {
  it('is replaced by an explanation in a build without a backend', async () => {
    await renderApp();

    await openTab('Account');

    expect(screen.getByRole('heading', { name: 'Sync isn’t set up' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Email')).toBeNull();
  });

  it('refuses an invalid address without a request', async () => {
    const { backend } = await renderGuestApp();

    await sendCode('ada@example');

    expect(screen.getByRole('alert')).toHaveTextContent(/doesn’t look like an email address/);
    expect(backend.requests).toEqual([]);
  });

  it('offers Retry when the server is unreachable, and then sends to the normalised address', async () => {
    const { backend } = await renderGuestApp();
    backend.failNextRequest('requestCode', 'unreachable');
    await sendCode(' Ada@Example.com ');
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t reach Silkfold/);

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Check your email' })).toBeOnTheScreen();
    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  });

  it('keeps the address, and not the code’s error, after Use a different email', async () => {
    await renderCodeEntry();
    await enterCode(WRONG_CODE);

    await pressButton('Use a different email');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('code entry', () => {
  it('waits for six digits, and accepts them pasted with spaces', async () => {
    const { backend, code } = await renderCodeEntry();
    await enterCode(code.slice(0, 5));
    expect(backend.requests).toEqual(['requestCode']);

    await enterCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`);

    expect(await findSignedInAccount()).toBeOnTheScreen();
  });

  it('keeps the native caret, without which a phone shows no Paste menu', async () => {
    await renderCodeEntry();

    expect(screen.getByLabelText('Six-digit code')).not.toHaveProp('caretHidden');
  });

  it('lets autofill replace digits that were already typed', async () => {
    const { code } = await renderCodeEntry();
    await enterCode('00');

    await enterCode(`00${code}`);

    expect(await findSignedInAccount()).toBeOnTheScreen();
  });

  it('reports a wrong code, which the next digit replaces', async () => {
    await renderCodeEntry();
    await enterCode(WRONG_CODE);
    expect(screen.getByRole('alert')).toHaveTextContent(/Code not recognised/);

    await enterCode(`${WRONG_CODE}7`);

    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('7');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('offers Resend after 60 seconds', async () => {
    const { server } = await renderCodeEntry();
    await advanceTime(59_000);
    expect(screen.getByText('Resend in 0:01')).toBeOnTheScreen();

    await pressButton('Resend code');

    expect(server.inbox).toHaveLength(2);
    expect(screen.getByText('We’ve sent you a new code.')).toBeOnTheScreen();
    expect(screen.getByText('Resend in 1:00')).toBeOnTheScreen();
  });

  it('offers Resend for an expired code, and accepts the new one', async () => {
    const { server, code } = await renderCodeEntry();
    server.advanceTime(10 * MINUTE_MS);
    await enterCode(code);
    expect(screen.getByRole('alert')).toHaveTextContent(/That code has expired/);

    await pressButton('Resend code');
    await enterCode(server.getLatestCode(EMAIL));

    expect(await findSignedInAccount()).toBeOnTheScreen();
  });

  it('counts down the lock that follows five wrong codes', async () => {
    await renderCodeEntry();
    for (const digit of '12345') await enterCode(`00000${digit}`);
    expect(screen.getByRole('alert')).toHaveTextContent(/Try again in 15 minutes/);
    expect(screen.getByLabelText('Six-digit code')).toBeDisabled();

    await advanceTime(14 * MINUTE_MS);
    expect(screen.getByRole('alert')).toHaveTextContent(/Try again in 1 minute\./);

    await advanceTime(MINUTE_MS);
    expect(await screen.findByRole('button', { name: 'Resend code' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Six-digit code')).toBeEnabled();
  });

  it('retries the same code when the server was unreachable', async () => {
    const { backend, code } = await renderCodeEntry();
    backend.failNextRequest('verifyCode', 'unreachable');
    await enterCode(code);

    await pressButton('Retry');

    expect(await findSignedInAccount()).toBeOnTheScreen();
  });

  it('retries a Resend that failed, without spending an attempt on the old digits', async () => {
    const { backend } = await renderCodeEntry();
    await enterCode(WRONG_CODE);
    await advanceTime(MINUTE_MS);
    backend.failNextRequest('requestCode', 'mail-unavailable');
    await pressButton('Resend code');

    await pressButton('Retry');

    expect(backend.requests).toEqual(['requestCode', 'verifyCode', 'requestCode', 'requestCode']);
  });
});
