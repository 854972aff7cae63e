.name input {
  font: var(--type-title);
  text-overflow: ellipsis;
}

.seasonRow {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-lg) var(--space-xxl);
}

.year {
  flex: 1 1 11.5rem;
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(11rem, 40%), 1fr));
  gap: var(--space-lg);
}

.notes textarea {
  min-height: 11rem;
  font: var(--type-story);
  field-sizing: content;
}

@media (width < 480px) {
  .name input {
    font: var(--type-heading);
  }
}
