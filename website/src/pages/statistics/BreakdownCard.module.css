.rows {
  display: grid;
  grid-template-columns: fit-content(55%) 1fr auto;
  column-gap: var(--space-lg);
  margin: calc(-1 * var(--space-sm));
}

.row {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: subgrid;
  align-items: center;
  min-height: var(--size-touch-target);
  padding-inline: var(--space-sm);
  border-radius: var(--radius-input);
  color: inherit;
  text-decoration: none;
}

.row:is(a, button):hover {
  background: var(--color-background);
}

.row strong {
  font-variant-numeric: tabular-nums;
  text-align: end;
}

.summary {
  color: var(--color-text-secondary);
}

.summary > span {
  display: flex;
  grid-column: span 2;
  align-items: center;
  gap: var(--space-xs);
}

.track {
  display: flex;
  height: var(--space-sm);
  overflow: hidden;
  border-radius: var(--radius-pill);
  background: var(--color-muted);
}

.bar {
  border-radius: inherit;
  background: var(--color-primary);
}

.hint {
  color: var(--color-text-secondary);
  font: var(--type-small);
}
