.card {
  justify-content: space-between;
}

.legend {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  margin: calc(-1 * var(--space-sm));
}

.item {
  display: flex;
  flex-direction: column-reverse;
  align-items: center;
  gap: var(--space-xs);
  padding-block: var(--space-md);
  border-radius: var(--radius-input);
  color: inherit;
  text-decoration: none;
}

a.item:hover {
  background: var(--color-background);
}

.count {
  font: var(--type-title);
}
