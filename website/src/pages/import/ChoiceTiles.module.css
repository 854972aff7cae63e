.tiles {
  display: flex;
  gap: var(--space-sm);
}

.tile {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  padding: var(--space-md) var(--space-sm);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-button);
  background: var(--color-surface);
  text-align: center;
  transition: border-color var(--duration-short);
}

.tile:hover {
  border-color: var(--color-primary);
}

.tile input {
  position: absolute;
  inset: -1px;
  width: calc(100% + 2px);
  height: calc(100% + 2px);
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}

.tile input:checked {
  border: 2px solid var(--color-primary);
}

.label {
  color: var(--color-text-secondary);
  font: var(--type-label);
}
