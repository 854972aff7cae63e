import type { Page } from '@playwright/test';

/** Approximates a phone's accessibility text size, which the browser preview does not have. */
export function enlargeText(page: Page) {
  return page.evaluate(() => {
    const elements = document.querySelectorAll<HTMLElement>(
      ':is([dir="auto"], input, textarea):not([data-enlarged])',
    );
    for (const element of elements) {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      // Icons do not scale, nor do tab labels on iOS.
      if (fontFamily === 'ionicons' || element.closest('[role="tablist"]')) continue;
      const isTitle = parseFloat(fontSize) >= 26;
      const scale = isTitle ? 1.35 : 1.65;
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      element.dataset.enlarged = 'true';
    }
  });
}
