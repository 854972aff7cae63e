import { Dimensions } from 'react-native';

// Tab labels do not scale on iOS.
const TEXT_SELECTOR =
  ':is([dir="auto"], [dir="auto"] > span, input, textarea):not([data-scaled], [role="tablist"] *)';

/**
 * Stands in for a phone's text size setting. Call it before the first render. react-native-web
 * drops maxFontSizeMultiplier, so the result differs from a phone's above MAX_BAR_FONT_SCALE.
 */
export function simulateFontScale(fontScale: number): void {
  function setFontScale(): void {
    Dimensions.get('window').fontScale = fontScale;
  }

  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
  const observer = new MutationObserver(() => scaleNewText(fontScale));
  observer.observe(document.body, { childList: true, subtree: true });
}

function scaleNewText(fontScale: number): void {
  // In reverse order, nested text is measured before it inherits its parent's scaled size.
  for (const element of [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].reverse()) {
    element.dataset.scaled = 'true';
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    if (fontFamily === 'ionicons') continue;
    element.style.fontSize = `${parseFloat(fontSize) * fontScale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * fontScale}px`;
  }
}
