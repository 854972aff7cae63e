.bar {
  display: flex;
  gap: 3px;
}

.bar > div {
  min-width: var(--space-xs);
  height: var(--space-lg);
  border-radius: var(--space-xs);
}
