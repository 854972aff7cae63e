.bar {
  position: sticky;
  z-index: 5;
  bottom: 0;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm) var(--space-xxl);
  padding: var(--space-md) max(var(--page-gutter), (100% - 75rem) / 2);
  border-top: 1px solid var(--color-border);
  background: var(--color-surface);
}

/* The bar is always visible, so focusing a button must not scroll the page. */
.bar button {
  scroll-margin: 0;
}

.notice {
  display: flex;
  gap: 6px;
  font: var(--type-label);
}

.buttons {
  display: grid;
  grid-template-columns: repeat(2, minmax(7rem, 1fr));
  gap: var(--space-sm);
  margin-left: auto;
}

@media (width < 560px) {
  .buttons {
    width: 100%;
  }
}
