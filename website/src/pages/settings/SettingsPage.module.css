.grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(22rem, 100%), 1fr));
  gap: var(--space-xl);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
  margin-top: auto;
}

.text {
  color: var(--color-text-secondary);
  line-height: 1.5;
}

.shortcuts {
  display: grid;
  gap: 10px;
  color: var(--color-text-secondary);
}

.shortcuts div,
.shortcuts dd {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-xs);
}

.shortcuts kbd {
  padding: 3px 9px;
  border-radius: var(--radius-photo);
  background: var(--color-muted);
  color: var(--color-text);
  font: var(--type-label);
  white-space: nowrap;
}
