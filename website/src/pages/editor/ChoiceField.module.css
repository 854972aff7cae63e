.legend {
  margin-bottom: 6px;
  color: var(--color-text-secondary);
  font: var(--type-label);
}

.chips {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
  min-height: var(--size-input);
}

.chip {
  min-width: 52px;
  min-height: 40px;
  padding-inline: var(--space-lg);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-pill);
  font: var(--type-chip);
}

.chip:hover {
  border-color: var(--color-primary);
}

.chip[aria-pressed='true'] {
  border-color: var(--color-primary);
  background: var(--color-primary);
  color: var(--color-on-primary);
}

@media (pointer: coarse) {
  .chip {
    min-height: var(--size-touch-target);
  }
}

@media (forced-colors: active) {
  .chip[aria-pressed='true'] {
    border-width: 3px;
  }
}
