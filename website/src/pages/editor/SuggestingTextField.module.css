.container {
  position: relative;
  min-width: 0;
}

.list {
  position: absolute;
  z-index: 6;
  inset-inline: 0;
  margin-top: var(--space-xs);
  padding: 6px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-button);
  background: var(--color-surface);
  box-shadow: var(--shadow-photo);
}

.option {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  min-height: var(--size-touch-target);
  padding-inline: var(--space-sm);
  border-radius: 10px;
  cursor: pointer;
}

.option:hover,
.option[aria-selected='true'] {
  outline: 2px solid transparent;
  background: var(--color-muted);
}
