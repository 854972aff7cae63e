.cells {
  position: relative;
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: var(--space-sm);
}

.input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  font: var(--type-input);
  opacity: 0;
}

.cell {
  display: grid;
  place-items: center;
  min-height: 64px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-input);
  outline: 0 solid var(--color-primary);
  outline-offset: -1px;
  background: var(--input-fill, var(--color-surface));
  font: var(--type-title);
}

.input:focus:read-write ~ .active {
  outline-width: 2px;
}

.input:read-only ~ .cell {
  color: var(--color-text-secondary);
}

.input[aria-invalid='true'] ~ .cell {
  border-color: var(--color-danger);
  outline-color: var(--color-danger);
}
