.toolbar {
  --size-input: var(--size-touch-target);
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-md) var(--space-xl);
}

.heading {
  display: flex;
  flex: 1000 1 auto;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 14px;
}

.title {
  font: var(--type-display);
}

.count {
  color: var(--color-text-secondary);
}

.controls {
  display: flex;
  flex: 1 1 40rem;
  gap: var(--space-sm);
  min-width: 0;
}

.controls > [role='search'] {
  flex: 1 1 0;
  min-width: 0;
}

.sort select {
  font: var(--type-body-medium);
}

.outlinedButton {
  --fill: var(--color-surface);
  height: auto;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-input);
  box-shadow: none;
  font: var(--type-body-medium);
}

.outlinedButton[aria-pressed='true'] {
  --fill: var(--color-primary);
  border-color: transparent;
  color: var(--color-on-primary);
}

.filterButton {
  padding-inline: var(--space-md);
}

@media (width >= 1000px) {
  .filterButton {
    display: none;
  }
}

/* Two rows: search and the view toggle, then the other controls. */
@media (width < 720px) {
  .controls {
    flex-wrap: wrap;
  }

  .controls > [role='search'] {
    flex-basis: calc(100% - 150px);
    order: -1;
  }

  .controls > nav {
    order: -1;
  }

  .sort {
    flex: 1 1 0;
  }
}
