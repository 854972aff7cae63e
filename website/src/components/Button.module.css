@layer shared {
  .button {
    --fill: transparent;
    display: inline-flex;
    flex: none;
    align-items: center;
    justify-content: center;
    gap: var(--space-sm);
    max-width: 100%;
    border-radius: var(--radius-pill);
    background: var(--fill);
    font: var(--type-body-strong);
    text-align: center;
    text-decoration: none;
    transition:
      background-color var(--duration-short),
      scale var(--duration-short);
    user-select: none;
  }

  .button:hover:not(:disabled, [aria-disabled='true']) {
    background: color-mix(in srgb, var(--fill), var(--color-text) 8%);
  }

  .button:active:not(:disabled, [aria-disabled='true']) {
    scale: 0.97;
  }

  .button:disabled,
  .round[aria-disabled='true'] {
    opacity: 0.45;
  }

  .button[aria-disabled='true'] {
    cursor: default;
  }

  .small {
    min-height: var(--size-chip);
    padding: var(--space-xs) 14px;
    font-size: 0.875rem;
  }

  .medium {
    min-height: var(--size-touch-target);
    padding: var(--space-sm) var(--space-xl);
  }

  .large {
    min-height: var(--size-button);
    padding: var(--space-sm) var(--space-xxl);
    border-radius: var(--radius-button);
    font: var(--type-button);
  }

  .round {
    width: var(--size-touch-target);
    height: var(--size-touch-target);
  }

  .primary {
    --fill: var(--color-primary);
    color: var(--color-on-primary);
  }

  .secondary {
    --fill: var(--color-muted);
    color: var(--color-text);
  }

  .raised {
    --fill: var(--color-surface);
    box-shadow: var(--shadow-card);
    color: var(--color-text);
  }

  .text {
    color: var(--color-primary);
  }

  .danger {
    --fill: var(--color-danger);
    color: var(--color-on-primary);
  }

  .dangerText {
    color: var(--color-danger);
  }

  @media (pointer: coarse) {
    .small {
      min-height: var(--size-touch-target);
    }
  }

  @media (forced-colors: active) {
    .button {
      border: 1px solid;
    }
  }
}
