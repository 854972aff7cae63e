.list {
  --row-height: 5rem;
}

.row {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  border-top: 1px solid var(--color-border);
}

.row > * {
  flex: none;
}

.rowNumber {
  width: 5rem;
}

.row > .text {
  flex: 1;
  min-width: 0;
}

.line {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 1;
}

.name {
  font: var(--type-name);
}

.details {
  color: var(--color-text-secondary);
  font: var(--type-small);
}

.unparsedValues {
  color: var(--color-unsure);
  font: var(--type-small);
}

@media (width < 600px) {
  .list {
    --row-height: 7rem;
  }

  .rowNumber {
    width: min-content;
  }

  .details,
  .unparsedValues {
    -webkit-line-clamp: 2;
  }

  .details:last-child {
    -webkit-line-clamp: 3;
  }
}
