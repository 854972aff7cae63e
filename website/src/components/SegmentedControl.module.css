@layer shared {
  .legend {
    margin-bottom: 6px;
    color: var(--color-text-secondary);
    font: var(--type-label);
  }

  .track {
    display: flex;
    padding: 3px;
    border-radius: var(--radius-input);
    background: var(--color-muted);
  }

  .segment {
    position: relative;
    display: grid;
    flex: 1 1 auto;
    place-items: center;
    min-height: 38px;
    padding: var(--space-xs) 11px;
    border-radius: 9px;
    color: var(--color-text-secondary);
    font: var(--type-chip);
    text-align: center;
    transition:
      background-color var(--duration-short),
      color var(--duration-short);
  }

  label.segment {
    padding-inline: var(--space-xs);
  }

  .segment:hover,
  .selected {
    color: var(--color-text);
  }

  .selected {
    background: var(--color-surface);
    /* A shadow does not show on a dark track. */
    box-shadow:
      0 1px 3px rgb(30 20 10 / 14%),
      0 0 0 1px light-dark(transparent, var(--color-primary)) inset;
  }

  .segment input {
    position: absolute;
    inset: -3px 0;
    width: 100%;
    height: calc(100% + 6px);
    border-radius: var(--radius-input);
    outline-offset: -2px;
    appearance: none;
    cursor: pointer;
  }

  @media (forced-colors: active) {
    .selected {
      border: 2px solid;
    }
  }
}
