.page {
  --fan-width: clamp(22rem, 44vw, 46rem);
  display: flex;
  flex-wrap: wrap;
  place-content: center;
  align-items: center;
  gap: var(--space-lg) 6vw;
  min-height: 100%;
  padding: var(--space-xxxl) var(--page-gutter);
  background: radial-gradient(at 30% 40%, var(--color-muted), var(--color-background) 60%);
}

.content {
  display: flex;
  flex: 0 1 25rem;
  flex-direction: column;
  gap: var(--space-xxl);
  min-width: 0;
}

.productName {
  margin-bottom: var(--space-md);
  color: var(--color-primary);
}

.headline {
  font: 500 clamp(2rem, 3.6vw, 3rem) / 1.12 var(--font-serif);
  white-space: pre-line;
}

.action {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
}

.promise {
  color: var(--color-text-secondary);
  font: var(--type-small);
  text-align: center;
}
