.options {
  display: grid;
  gap: var(--space-md);
}

.option {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-lg);
  border: 2px solid transparent;
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-card);
  cursor: pointer;
}

.option:hover {
  border-color: var(--color-border);
}

.option:has(:checked) {
  border-color: var(--color-primary);
}

.option:has(:disabled) {
  cursor: default;
}

.option input {
  flex: none;
  width: 20px;
  height: 20px;
  border: 1.5px solid var(--color-text-secondary);
  border-radius: 50%;
  appearance: none;
  cursor: inherit;
}

.option input:checked {
  border: 6px solid var(--color-primary);
}

.option input:disabled {
  opacity: 0.45;
}

.iconCircle {
  display: flex;
  padding: var(--space-md);
  border-radius: 50%;
  background: var(--color-muted);
  color: var(--color-primary);
}

.text {
  flex: 1;
  color: var(--color-text-secondary);
  font: var(--type-small);
}

.text strong {
  display: block;
  color: var(--color-text);
  font: var(--type-button);
}
