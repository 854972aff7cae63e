.dropZone {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--space-md);
  padding: clamp(var(--space-xxl), 4vw, 56px) var(--space-lg);
  border: 1.5px dashed color-mix(in srgb, var(--color-border), var(--color-primary) 45%);
  border-radius: var(--radius-card);
  text-align: center;
  transition:
    background-color var(--duration-short),
    border-color var(--duration-short);
}

.draggedOver {
  border-color: var(--color-primary);
  background: var(--color-muted);
}

.title {
  font: var(--type-title);
  text-wrap: balance;
}

.hint {
  max-width: 24rem;
  margin-bottom: var(--space-sm);
  color: var(--color-text-secondary);
  line-height: 1.5;
  text-wrap: balance;
}
