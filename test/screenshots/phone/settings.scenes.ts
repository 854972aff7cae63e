import { openTab, pressButton, setDevSwitches } from '../../e2e/phone/preview';
import { definePhoneScene } from '../phoneScene';

async function openSetting(page, name) {
  await openTab(page, 'Settings');
  await pressButton(page, name);
}

definePhoneScene('settings', { sampleCount: 3 }, (page) => openTab(page, 'Settings'));

definePhoneScene('settings-currency', {}, (page) => openSetting(page, 'Default currency'));

definePhoneScene('settings-currency-no-results', {}, async (page) => {
  await openSetting(page, 'Default currency');
  await page.getByRole('searchbox').click();
  await page.keyboard.type('doubloon');
});

definePhoneScene('about', {}, (page) => openSetting(page, 'About and privacy'));

definePhoneScene('launch-error', {}, async (page) => {
  await setDevSwitches(page, { isStorageUnavailable: true });
  await page.evaluate(() => window.devDevice.restartApp());
});
