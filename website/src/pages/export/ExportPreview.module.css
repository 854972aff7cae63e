.preview {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--space-lg);
  padding: clamp(var(--space-lg), 2.4vw, var(--space-xxxl));
  padding-bottom: var(--space-lg);
  overflow: hidden;
  border-radius: var(--radius-card);
  background: var(--color-muted);
}

.preview figcaption {
  color: var(--color-text-secondary);
  font: var(--type-label);
}

.paper {
  background: white;
  box-shadow: var(--shadow-floating);
  zoom: 0.48;
}

.table {
  width: 100%;
  border-collapse: collapse;
  background: var(--color-surface);
  box-shadow: var(--shadow-photo);
  font: var(--type-small);
  table-layout: fixed;
}

.table :is(th, td) {
  padding: var(--space-sm) 10px;
  border: 1px solid var(--color-border);
  text-align: start;
}

.table th {
  font-weight: 600;
}

.table th:last-child {
  width: 3.75rem;
}

@media (width < 480px) {
  .paper {
    zoom: 0.36;
  }
}

@media (width < 360px) {
  .paper {
    zoom: 0.31;
  }
}
