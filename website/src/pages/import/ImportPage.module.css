.actions {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
  min-width: min(18rem, 70vw);
}

.actions > :is(p, progress) + button {
  margin-top: var(--space-sm);
}

.hint {
  color: var(--color-text-secondary);
  font: var(--type-small);
}

/* A hint directly below the title of a card. */
.subtitle {
  composes: hint;
  margin-top: calc(-1 * var(--space-md));
}

.count {
  color: var(--color-text-secondary);
  font: var(--type-title);
}

.ready {
  color: var(--color-keep);
}

.invalid {
  color: var(--color-accent);
}

.duplicate {
  color: var(--color-want);
}
