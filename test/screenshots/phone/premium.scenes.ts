import { openTab, pressButton, runDevAction, setFakeBilling } from '../../e2e/phone/preview';
import { captureScene, definePhoneScene } from '../phoneScene';

async function openPremium(page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Silkfold Premium');
}

definePhoneScene('premium-purchasing', {}, async (page) => {
  await openPremium(page);
  await page.getByRole('button', { name: 'Buy Premium' }).waitFor();
  await captureScene(page, 'premium');
  await setFakeBilling(page, { latencyMs: 0 });
  await pressButton(page, 'Restore purchase');
  await captureScene(page, 'premium-nothing-to-restore');
  for (const outcome of ['cancelled', 'failed', 'offline']) {
    await setFakeBilling(page, { outcome });
    await pressButton(page, /^Buy Premium/);
    await captureScene(page, `premium-${outcome}`);
  }
  await setFakeBilling(page, { latencyMs: 60_000 });
  await pressButton(page, /^Buy Premium/);
});

definePhoneScene('premium-store-unavailable', {}, async (page) => {
  await setFakeBilling(page, { outcome: 'store-unavailable', latencyMs: 3000 });
  await openPremium(page);
  await captureScene(page, 'premium-loading');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
});

definePhoneScene('premium-ended', { isPremium: true }, async (page) => {
  await openPremium(page);
  await captureScene(page, 'premium-active');
  await runDevAction(page, 'refundPremium');
  await openPremium(page);
  await page.getByText('Your Premium has ended').waitFor();
});
