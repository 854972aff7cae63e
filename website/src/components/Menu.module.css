.menu {
  margin: auto;
  color: var(--color-text);
  min-width: 9.5rem;
  max-width: min(20rem, 100vw - 24px);
  max-height: calc(100dvh - 80px);
  padding: 6px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-button);
  background: var(--color-surface);
  box-shadow: 0 12px 32px rgb(30 20 10 / 16%);
}

.item {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-height: var(--size-touch-target);
  padding-inline: var(--space-md);
  border-radius: 10px;
  outline-offset: -2px;
  font: var(--type-body-medium);
  width: 100%;
}

.item:hover,
.item:focus-visible {
  background: var(--color-muted);
}

.icon {
  color: var(--color-primary);
}

.separator {
  height: 1px;
  border: 0;
  margin: 6px -6px;
  background: var(--color-border);
}

/* A browser without anchor positioning centres the menu in the window. */
@supports (position-area: bottom) {
  .menu {
    position-area: bottom span-left;
    position-try-fallbacks:
      flip-block,
      flip-block flip-inline;
    margin: 14px 0;
  }
}
