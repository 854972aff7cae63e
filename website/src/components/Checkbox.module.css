@layer shared {
  .label {
    display: flex;
    align-items: center;
    gap: 10px;
    min-height: 30px;
    cursor: pointer;
  }

  .input {
    display: grid;
    flex: none;
    place-content: center;
    width: 18px;
    height: 18px;
    border: 1.5px solid var(--color-text-secondary);
    border-radius: 5px;
    appearance: none;
    cursor: inherit;
    transition: background-color var(--duration-short);
  }

  .input:checked {
    border-color: var(--color-primary);
    background: var(--color-primary);
  }

  .input:checked::after {
    content: '';
    width: 6px;
    height: 10px;
    margin-top: -2px;
    border: solid var(--color-on-primary);
    border-width: 0 2px 2px 0;
    rotate: 45deg;
  }

  @media (pointer: coarse) {
    .label {
      min-height: var(--size-touch-target);
    }
  }
}
