.menu {
  z-index: 20;
  min-width: 11rem;
  max-width: min(20rem, 100vw - 24px);
  max-height: var(--radix-dropdown-menu-content-available-height);
  padding: 6px;
  overflow-y: auto;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-button);
  outline: none;
  background: var(--color-surface);
  box-shadow: 0 12px 32px rgb(30 20 10 / 16%);
}

.item {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-height: var(--size-touch-target);
  padding-inline: var(--space-md);
  border-radius: 10px;
  outline-offset: -2px;
  font: var(--type-body-medium);
  cursor: pointer;
  user-select: none;
}

.item[data-highlighted] {
  background: var(--color-muted);
}

.item:hover {
  outline: none;
}

.icon {
  color: var(--color-primary);
}

.separator {
  height: 1px;
  margin: 6px -6px;
  background: var(--color-border);
}
