import { expect, test } from '@playwright/test';

import {
  getCards,
  getSearchField,
  longPressCard,
  scrollList,
  selectView,
} from './collectionControls';
import { openPreview, pressButton } from './preview';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
  { width: 1024, height: 1366 },
  { width: 1366, height: 1024 },
];
const SCROLL_OFFSETS = [0, 1_500, 120_000];
const GESTURE_FRAME_COUNT = 19;

function waitForCardInViewport(page) {
  const isCardInViewport = () =>
    getCards(page).evaluateAll((cards) =>
      cards.some((card) => Math.abs(card.getBoundingClientRect().top) < window.innerHeight),
    );
  return expect.poll(isCardInViewport).toBe(true);
}

for (const view of ['Gallery', 'List']) {
  test(`the ${view} view mounts at most 40 of 5,000 cards at every size and scroll offset`, async ({
    page,
  }) => {
    await openPreview(page, { generatedCount: 5000, isPremium: true });
    await selectView(page, view);

    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      for (const offset of SCROLL_OFFSETS) {
        await scrollList(page, offset);
        await waitForCardInViewport(page);
        const description = `cards at width ${viewport.width} and offset ${offset}`;
        expect(await getCards(page).count(), description).toBeLessThanOrEqual(40);
      }
    }
  });
}

test('a new search starts at the top and keeps the focus', async ({ page }) => {
  await openPreview(page, { generatedCount: 200, isPremium: true });
  await scrollList(page, 5_000);

  await getSearchField(page).pressSequentially('no');

  await expect(page.getByTestId('scarf-list')).toHaveJSProperty('scrollTop', 0);
  await expect(getSearchField(page)).toHaveValue('no');
  await expect(getSearchField(page)).toBeFocused();
});

test('a long press selects a card, and its sheet closes after the change', async ({ page }) => {
  await openPreview(page, { sampleCount: 3 });
  await longPressCard(page, 'Cœur de Pivoine');

  await pressButton(page, 'Change status');
  await page.getByRole('radio', { name: 'Rehome' }).click();

  await expect(page.getByRole('button', { name: 'Cœur de Pivoine' })).toContainText('Rehome');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test.describe('photo viewer', () => {
  function getPhoto(page, photoNumber) {
    return page.getByRole('img', { name: `Hiver, photograph ${photoNumber}` }).last();
  }

  /** The timestamps give the gesture the same velocity however busy the machine is. */
  async function performTouchGesture(page, getTouchPoints) {
    const session = await page.context().newCDPSession(page);
    const startSeconds = Date.now() / 1000;
    const dispatchTouchEvent = (type, frameIndex, touchPoints) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints,
        timestamp: startSeconds + frameIndex / 60,
      });

    await dispatchTouchEvent('touchStart', 0, getTouchPoints(0));
    for (let frameIndex = 1; frameIndex < GESTURE_FRAME_COUNT; frameIndex += 1) {
      await dispatchTouchEvent('touchMove', frameIndex, getTouchPoints(frameIndex ** 2 / 2));
    }
    await dispatchTouchEvent('touchEnd', GESTURE_FRAME_COUNT, []);
  }

  test.beforeEach(async ({ page }) => {
    await openPreview(page, { sampleCount: 1 });
    await pressButton(page, 'Carte du Ciel d’Hiver');
    await pressButton(page, 'Enlarge photograph 1 of 3');
    await expect(getPhoto(page, 1)).toBeInViewport({ ratio: 1 });
  });

  test('zooms on a pinch', async ({ page }) => {
    await performTouchGesture(page, (distance) => [
      { id: 0, x: 175 - distance, y: 400 },
      { id: 1, x: 215 + distance, y: 400 },
    ]);

    await expect
      .poll(async () => (await getPhoto(page, 1).boundingBox()).width)
      .toBeGreaterThan(1.5 * 390);
  });

  test('shows the photo of a pressed thumbnail', async ({ page }) => {
    await page.getByRole('radio', { name: 'Photograph 3' }).click();

    await expect(getPhoto(page, 3)).toBeInViewport({ ratio: 1 });
  });

  test('returns to Detail after a downward drag', async ({ page }) => {
    await performTouchGesture(page, (distance) => [{ x: 195, y: 300 + distance }]);

    await expect(page.getByRole('button', { name: 'Edit' })).toBeVisible();
  });
});
