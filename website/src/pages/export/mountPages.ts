import {
  getCatalogueOptions,
  renderCataloguePages,
  type CataloguePage,
} from '@silkfold/core/export/pdf/markup';
import { createPageStyleSheet } from '@silkfold/core/export/pdf/styleSheet';
import type { CoreServices } from '@silkfold/core/services';

/** The Content-Security-Policy forbids style elements and allows constructed style sheets. */
export function constructStyleSheet(rules: string): CSSStyleSheet {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(rules);
  return styleSheet;
}

/** Renders `pages` in the shadow root of `host`, which keeps their styles and the site's apart. */
export function mountPages(
  host: HTMLElement,
  pages: readonly CataloguePage[],
  services: CoreServices,
): ShadowRoot {
  const options = getCatalogueOptions(services);
  const shadowRoot = host.shadowRoot ?? host.attachShadow({ mode: 'open' });
  shadowRoot.adoptedStyleSheets = [constructStyleSheet(createPageStyleSheet(options.paperSize))];
  shadowRoot.innerHTML = renderCataloguePages(pages, options);
  return shadowRoot;
}
