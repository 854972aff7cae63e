import { expect, test } from './fixtures';

/** Returns the right edge of the pixels that `text` covers in `font`. */
function measureRightEdge(page, font, text) {
  return page.evaluate(
    async (sample) => {
      await document.fonts.load(sample.font, sample.text);
      const context = document.createElement('canvas').getContext('2d');
      context.font = sample.font;
      return context.measureText(sample.text).actualBoundingBoxRight;
    },
    { font, text },
  );
}

for (const font of ['400 40px Fraunces', 'italic 400 40px Fraunces', '500 40px Fraunces']) {
  test(`draws a macron above its own letter in ${font}`, async ({ page }) => {
    await page.goto('/privacy');
    await page.getByRole('main').waitFor();

    const plainEdge = await measureRightEdge(page, font, 'Kyo');
    const accentedEdge = await measureRightEdge(page, font, 'Kyō');

    expect(accentedEdge - plainEdge).toBeLessThan(5);
  });
}
