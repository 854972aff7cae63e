.description {
  display: flex;
  flex-direction: column;
  gap: 18px;
}

.name {
  font: 500 clamp(1.875rem, 3.1vw, 3rem) / 1.14 var(--font-serif);
}

.designer {
  margin-top: 6px;
  color: var(--color-text-secondary);
  font-size: 1.0625rem;
  line-height: 1.4;
}

.story {
  font: var(--type-story);
  white-space: pre-wrap;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
  margin-top: 6px;
}

.deleteButton {
  margin-inline: auto calc(-1 * var(--space-md));
  padding-inline: var(--space-md);
}

.footnote {
  color: var(--color-text-secondary);
  font: var(--type-small);
}
