.avatar {
  display: grid;
  flex: none;
  place-items: center;
  border-radius: 50%;
  background: var(--color-muted);
  color: var(--color-primary);
  font: 500 1rem/1 var(--font-serif);
}

.summary {
  display: flex;
  align-items: center;
  gap: var(--space-md);
}

.email {
  font: var(--type-body-strong);
  overflow-wrap: anywhere;
}

.plan {
  color: var(--color-text-secondary);
  font: var(--type-small);
}
