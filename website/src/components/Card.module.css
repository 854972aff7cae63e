@layer shared {
  .card {
    --input-fill: var(--color-background);
    display: flex;
    flex-direction: column;
    gap: var(--space-lg);
    min-width: 0;
    padding: clamp(var(--space-lg), 2.4vw, var(--space-xxl));
    border-radius: var(--radius-card);
    background: var(--color-surface);
    box-shadow: var(--shadow-card);
  }

  .title {
    font: var(--type-heading);
  }
}
