.dialog {
  width: min(29rem, 100% - 2 * var(--space-lg));
  max-width: none;
  margin: auto;
  border-radius: var(--radius-sheet);
}

.content {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-md);
  padding: clamp(var(--space-xxl), 4vw, var(--space-xxxl));
}

.title {
  font: var(--type-title);
  text-wrap: balance;
}

.body {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  color: var(--color-text-secondary);
  font: var(--type-body);
  line-height: 1.5;
  text-wrap-style: pretty;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: var(--space-sm);
  margin-top: var(--space-md);
}

@media (width < 480px) {
  .actions > * {
    flex-grow: 1;
  }
}
