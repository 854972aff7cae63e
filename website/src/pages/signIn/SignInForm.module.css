.form {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  max-width: 25rem;
}

.hint {
  color: var(--color-text-secondary);
  font: var(--type-small);
  text-align: center;
}

.instruction {
  margin-bottom: var(--space-sm);
  color: var(--color-text-secondary);
  font: var(--type-input);
  line-height: 1.55;
}

.instruction strong {
  display: block;
  color: var(--color-text);
}

.secondaryActions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  margin-inline: -14px;
}

.countdown {
  padding-inline: 14px;
  color: var(--color-text-secondary);
  font-size: 0.875rem;
  font-variant-numeric: tabular-nums;
}
