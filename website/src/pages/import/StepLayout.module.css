.layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--space-xl);
}

.column {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
}

@media (width >= 960px) {
  .layout {
    grid-template-columns: minmax(0, 1fr) 23rem;
  }

  .sidebar {
    position: sticky;
    top: calc(var(--header-height) + var(--space-xl));
    order: 1;
  }
}
