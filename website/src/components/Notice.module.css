@layer shared {
  .notice {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: flex-end;
    gap: var(--space-xs) var(--space-md);
    padding: var(--space-md) var(--space-lg);
    border-radius: var(--radius-button);
    color: var(--color-text);
    font: 400 0.875rem/1.25rem var(--font-sans);
    text-align: start;
  }

  .content {
    display: flex;
    flex: 1 1 14rem;
    gap: 10px;
    min-width: 0;
  }

  .icon {
    color: var(--tone-color);
  }

  .text {
    min-width: 0;
  }

  .title {
    display: block;
  }

  .info {
    --tone-color: var(--color-primary);
    background: var(--color-muted);
  }

  .success {
    --tone-color: var(--color-keep);
    background: var(--color-keep-fill);
  }

  .warning {
    --tone-color: var(--color-unsure);
    background: var(--color-unsure-fill);
  }

  .error {
    --tone-color: var(--color-danger);
    background: var(--color-rehome-fill);
  }
}
