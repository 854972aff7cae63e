.layout {
  display: grid;
  grid-template: auto 1fr / minmax(0, 1fr);
  min-height: 100dvh;
}

.header {
  position: sticky;
  z-index: 10;
  top: 0;
  background: var(--color-surface);
  box-shadow: 0 -1px var(--color-border) inset;
}

.skipButton {
  position: absolute;
  z-index: 1;
  top: var(--space-md);
  left: var(--page-gutter);
}

.skipButton:not(:focus) {
  translate: 0 -200%;
}

.loadingBar {
  position: absolute;
  inset: 0 0 auto;
  height: 3px;
  background: var(--color-primary);
  transform-origin: left;
  animation: grow 4s 150ms ease-out both;
}

.main {
  outline: none;
}

@keyframes grow {
  from {
    scale: 0 1;
  }
}

@media (width < 760px) {
  .header {
    position: relative;
  }
}

@media (prefers-reduced-motion: reduce) {
  .loadingBar {
    display: none;
  }
}
