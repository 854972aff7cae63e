import { openTab, pressButton, setDevSwitches } from '../../e2e/phone/preview';
import { captureScene, definePhoneScene } from '../phoneScene';

async function openSetting(page, name) {
  await openTab(page, 'Settings');
  await pressButton(page, name);
}

definePhoneScene('settings-save-failed', {}, async (page) => {
  await openTab(page, 'Settings');
  await captureScene(page, 'settings');
  await setDevSwitches(page, { isDiskFull: true });
  await page.getByRole('radio', { name: 'Light' }).click();
});

definePhoneScene('settings-currency-no-results', {}, async (page) => {
  await openSetting(page, 'Default currency');
  await captureScene(page, 'settings-currency');
  await page.getByRole('searchbox').click();
  await page.keyboard.type('doubloon');
});

definePhoneScene('about', {}, (page) => openSetting(page, 'About and privacy'));

definePhoneScene('launch-error', {}, async (page) => {
  await setDevSwitches(page, { isStorageUnavailable: true });
  await page.evaluate(() => window.devDevice.restartApp());
});
