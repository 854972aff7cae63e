.list {
  display: grid;
  gap: var(--space-lg);
}

.feature {
  display: flex;
  gap: 14px;
}

.iconCircle {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--color-muted);
  color: var(--color-primary);
}

.title {
  font: var(--type-body-strong);
}

.text {
  color: var(--color-text-secondary);
  font: 400 0.875rem/1.375rem var(--font-sans);
}
