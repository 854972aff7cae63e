html:has(.page) {
  overflow-y: auto;
}

.page {
  --color-surface: color-mix(in srgb, var(--color-text) 10%, transparent);
  position: relative;
  isolation: isolate;
  display: grid;
  grid-template:
    'close position details' auto
    'slide slide slide' minmax(0, 1fr)
    'previous filmstrip next' auto
    / auto minmax(0, 1fr) auto;
  align-items: center;
  gap: var(--space-lg) var(--space-md);
  height: max(100dvh, 26rem);
  padding: var(--space-lg) var(--page-gutter);
  overflow: clip;
  background: var(--color-background);
}

.closeButton {
  grid-area: close;
}

.message {
  grid-area: 2 / 1 / 3 / -1;
}

@media (width >= 1000px) {
  .page {
    grid-template-areas:
      'close position details'
      'previous slide next'
      '. filmstrip .';
  }
}
