.list {
  --row-height: 6.25rem;
}

.row {
  display: grid;
  grid-template-columns: 64px minmax(0, 1fr) auto;
  align-items: center;
  gap: 14px;
  margin-bottom: 10px;
  padding-inline: 13px var(--space-lg);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-card);
}

.name {
  display: -webkit-box;
  overflow: hidden;
  font: var(--type-name);
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.retention {
  margin-top: 2px;
  color: var(--color-text-secondary);
  font: var(--type-small);
}
