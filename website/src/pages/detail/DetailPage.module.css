.page {
  width: min(max(75rem, 76vw), 96rem, 100% - 2 * var(--page-gutter));
  margin-inline: auto;
  padding-bottom: 56px;
}

.topBar {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding-block: var(--space-lg);
}

.position {
  margin-inline: auto var(--space-xs);
  color: var(--color-text-secondary);
  font: var(--type-body-medium);
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--space-xxl) clamp(32px, 3.8vw, 64px);
}

@media (width >= 860px) {
  .columns {
    grid-template-columns: minmax(0, 1.76fr) minmax(21rem, 1fr);
  }
}
