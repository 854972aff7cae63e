.list {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 14px var(--space-lg);
  padding-top: 18px;
  border-top: 1px solid var(--color-border);
}

.list > :last-child:nth-child(odd) {
  grid-column: span 2;
}

.value {
  margin-top: 3px;
  font: var(--type-body-medium);
}

.missing {
  color: var(--color-text-secondary);
  font-weight: 400;
}
