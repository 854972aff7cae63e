.page {
  display: flex;
  flex-direction: column;
  gap: var(--space-xl);
  width: min(var(--page-width), 100% - 2 * var(--page-gutter));
  margin-inline: auto;
  padding-block: var(--space-xxxl) 72px;
}

.narrow {
  --page-width: 44rem;
}

.medium {
  --page-width: 60rem;
}

.wide {
  --page-width: 75rem;
}

.backRow {
  margin-block: calc(-1 * var(--space-lg));
}

.backLink {
  display: inline-flex;
  align-items: center;
  gap: var(--space-xs);
  min-height: var(--size-touch-target);
  border-radius: var(--radius-photo);
  color: var(--color-text-secondary);
  font: var(--type-body-medium);
  text-decoration: none;
}

.backLink:hover {
  color: var(--color-text);
}

.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-md) var(--space-xxl);
  margin-bottom: var(--space-xs);
}

.headingText {
  min-width: 0;
}

.title {
  font: var(--type-display);
}

.description {
  max-width: 42rem;
  margin-top: 6px;
  color: var(--color-text-secondary);
  line-height: 1.5;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
}
