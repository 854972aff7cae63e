.card {
  position: relative;
  gap: var(--space-md);
  width: min(18rem, 76%);
  margin-block: -5.5rem var(--space-lg);
  padding: var(--space-xl);
  box-shadow: var(--shadow-floating);
}

.plot {
  display: flex;
  align-items: flex-end;
  gap: 4%;
  height: 5rem;
}

.plot > div {
  flex: 1;
  border-radius: var(--radius-photo) var(--radius-photo) 0 0;
  background: var(--color-primary);
}

.plot > :last-child {
  background: var(--color-accent);
}
