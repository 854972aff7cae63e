.bar {
  position: fixed;
  z-index: 5;
  inset: auto var(--space-md) var(--space-xl);
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xs) var(--space-sm);
  max-width: 36rem;
  margin-inline: auto;
  padding: var(--space-sm);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-sheet);
  background: var(--color-surface);
  box-shadow: var(--shadow-floating);
}

.group,
.actions {
  display: flex;
  flex: 1 0 auto;
  align-items: center;
  gap: var(--space-xs);
}

.group {
  flex-grow: 100;
}

.actions > button {
  flex-grow: 1;
}

.count {
  flex: 1;
  font: var(--type-body-strong);
}
