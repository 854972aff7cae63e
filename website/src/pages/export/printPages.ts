import { assertNotAborted } from '@silkfold/core/export/exportTask';
import type { CataloguePage } from '@silkfold/core/export/pdf/markup';
import { getPaperSize } from '@silkfold/core/export/pdf/paperSize';
import { createPaperRule } from '@silkfold/core/export/pdf/styleSheet';
import type { CoreServices } from '@silkfold/core/services';

import { constructStyleSheet, mountPages } from './mountPages';

const HOST_ID = 'printed-catalogue';

// On screen the pages are laid out but hidden, because `display: none` would not load their fonts.
const HOST_RULES = `
@media screen { #${HOST_ID} { height: 0; overflow: hidden; visibility: hidden; } }
@media print {
  :root { background: none; color-scheme: light !important; scrollbar-gutter: auto; }
  body > :not(#${HOST_ID}) { display: none; }
}`;

/**
 * Opens the browser's print dialog for `pages`, with `name` as the suggested file name. The pages stay
 * in the document until `signal` aborts, because mobile browsers render them after print() returns.
 */
export async function printPages(
  pages: readonly CataloguePage[],
  name: string,
  services: CoreServices,
  signal: AbortSignal,
): Promise<void> {
  assertNotAborted(signal);
  const host = Object.assign(document.createElement('div'), { id: HOST_ID });
  const styleSheet = constructStyleSheet(
    createPaperRule(getPaperSize(services.region.regionCode)) + HOST_RULES,
  );
  document.adoptedStyleSheets.push(styleSheet);
  document.body.append(host);
  signal.addEventListener('abort', () => {
    host.remove();
    document.adoptedStyleSheets = document.adoptedStyleSheets.filter(
      (other) => other !== styleSheet,
    );
  });

  const images = mountPages(host, pages, services).querySelectorAll('img');
  await Promise.all([...images].map(waitForImage));
  await document.fonts.ready;
  assertNotAborted(signal);

  const previousTitle = document.title;
  window.addEventListener('afterprint', () => (document.title = previousTitle), {
    once: true,
    signal,
  });
  document.title = name;
  window.print();
}

// decode() rejects once the images of a large volume exceed the browser's decoding budget.
function waitForImage(image: HTMLImageElement): Promise<unknown> {
  return new Promise((resolve, reject) => {
    image.addEventListener('load', resolve);
    image.addEventListener('error', reject);
  });
}
