@layer shared {
  .field {
    position: relative;
    display: flex;
    flex-direction: column;
    gap: 6px;
    min-width: 0;
  }

  .label {
    color: var(--color-text-secondary);
    font: var(--type-label);
  }

  .control {
    width: 100%;
    min-height: var(--size-input);
    padding: 10px 14px;
    border: 1px solid var(--color-border);
    border-radius: var(--radius-input);
    background: var(--input-fill, var(--color-surface));
    font: var(--type-input);
    transition: border-color var(--duration-short);
  }

  .control:hover {
    border-color: color-mix(in srgb, var(--color-border), var(--color-primary) 45%);
  }

  .control:focus-visible {
    outline-offset: -1px;
  }

  .control[aria-invalid='true'] {
    border-color: var(--color-danger);
    outline-color: var(--color-danger);
  }

  textarea.control {
    resize: vertical;
  }

  .select {
    position: relative;
  }

  .select .control {
    padding-right: 38px;
    appearance: none;
    text-overflow: ellipsis;
  }

  .chevron {
    position: absolute;
    top: calc(50% - 8px);
    right: 13px;
    pointer-events: none;
  }

  .hint {
    color: var(--color-text-secondary);
    font: var(--type-small);
  }

  .error {
    display: flex;
    gap: 6px;
    color: var(--color-danger);
    font: var(--type-label);
  }
}
