@import '@fontsource/fraunces/400.css';
@import '@fontsource/fraunces/400-italic.css';
@import '@fontsource/fraunces/500.css';
@import '@fontsource/inter/400.css';
@import '@fontsource/inter/500.css';
@import '@fontsource/inter/600.css';

/*
 * The last face declared has priority, and Fontsource declares the Latin subset last. The browser
 * would compose "ō" from that subset's "o" and combining macron, which Fraunces draws over the next
 * letter. Declaring Latin Extended again selects the precomposed glyphs.
 */
@font-face {
  font-family: Fraunces;
  font-style: normal;
  font-weight: 400;
  font-display: swap;
  src: url('@fontsource/fraunces/files/fraunces-latin-ext-400-normal.woff2');
  unicode-range: U+0100-0130, U+0132-0151, U+0154-024F, U+1E00-1E9F;
}

@font-face {
  font-family: Fraunces;
  font-style: italic;
  font-weight: 400;
  font-display: swap;
  src: url('@fontsource/fraunces/files/fraunces-latin-ext-400-italic.woff2');
  unicode-range: U+0100-0130, U+0132-0151, U+0154-024F, U+1E00-1E9F;
}

@font-face {
  font-family: Fraunces;
  font-style: normal;
  font-weight: 500;
  font-display: swap;
  src: url('@fontsource/fraunces/files/fraunces-latin-ext-500-normal.woff2');
  unicode-range: U+0100-0130, U+0132-0151, U+0154-024F, U+1E00-1E9F;
}
