@layer shared {
  .modal {
    --input-fill: var(--color-background);
    padding: 0;
    border: 0;
    background: var(--color-surface);
    color: var(--color-text);
    box-shadow: var(--shadow-floating);
    text-align: start;
    overscroll-behavior: contain;
    animation: fade-in var(--duration-short) ease-out;
  }

  .modal::backdrop {
    overflow: hidden;
    overscroll-behavior: contain;
    background: rgb(8 5 3 / 58%);
    animation: fade-in var(--duration-short) ease-out;
  }
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}
