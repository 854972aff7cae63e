.layout {
  display: grid;
  grid-template-columns: minmax(0, 5fr) minmax(0, 6fr);
  align-items: start;
  gap: var(--space-xxl) 40px;
}

.controls {
  display: grid;
  gap: var(--space-lg);
}

.progress {
  display: grid;
  gap: var(--space-sm);
  font: var(--type-label);
}

.hint {
  color: var(--color-text-secondary);
  font: var(--type-small);
  text-align: center;
  white-space: pre-line;
}

@media (width < 920px) {
  .layout {
    grid-template-columns: minmax(0, 1fr);
  }
}
