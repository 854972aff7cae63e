.row {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 5fr) 12rem;
  align-items: center;
  column-gap: var(--space-lg);
  padding-block: var(--space-sm);
  border-top: 1px solid var(--color-border);
}

.headings {
  border: 0;
}

.samples {
  display: -webkit-box;
  overflow: hidden;
  color: var(--color-text-secondary);
  font: var(--type-small);
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.target {
  --size-input: var(--size-touch-target);
}

.muted {
  --input-fill: var(--color-surface);
  color: var(--color-text-secondary);
}

@media (width < 600px) {
  .row {
    grid-template-columns: minmax(0, 1fr) 10rem;
  }

  .headings {
    display: none;
  }

  .target {
    grid-area: 1 / 2 / 3;
  }
}
