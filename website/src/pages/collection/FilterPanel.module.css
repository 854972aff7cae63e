.panel {
  display: flex;
  flex-direction: column;
  gap: var(--space-xl);
}

.group legend {
  margin-bottom: 5px;
}

.option {
  margin-inline: calc(-1 * var(--space-sm));
  padding-inline: var(--space-sm);
  border-radius: var(--space-sm);
  font-size: 0.875rem;
}

.count {
  margin-left: auto;
  color: var(--color-text-secondary);
  font: var(--type-small);
}

.expandButton {
  min-height: 30px;
  border-radius: var(--radius-photo);
  color: var(--color-primary);
  font: 600 0.8125rem var(--font-sans);
}

@media (hover: hover) {
  .option:hover {
    background: var(--color-muted);
  }

  .expandButton:hover {
    text-decoration: underline;
  }
}

@media (pointer: coarse) {
  .expandButton {
    min-height: var(--size-touch-target);
  }
}
