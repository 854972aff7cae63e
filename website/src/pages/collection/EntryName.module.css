.name {
  display: flex;
  gap: var(--space-sm);
  min-width: 0;
  min-height: 0;
  outline: none;
  color: var(--color-text);
  font: var(--type-name);
  text-decoration: none;
  user-select: none;
}

.name > * {
  z-index: 1;
}

.name::after {
  content: '';
  position: absolute;
  inset: var(--click-area-inset, 0);
  border-radius: var(--radius-input);
}

.name:focus-visible::after {
  outline: 2px solid var(--color-primary);
  outline-offset: -2px;
}
