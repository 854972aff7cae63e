.drawer[open] {
  display: grid;
  grid-template: auto 1fr auto / minmax(0, 1fr);
  width: min(22rem, 90vw);
  max-width: none;
  height: 100dvh;
  max-height: none;
  border-radius: 0 var(--radius-sheet) var(--radius-sheet) 0;
  animation: slide-in var(--duration-long) ease-out;
}

.header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: var(--space-md) var(--space-md) var(--space-sm) var(--space-xxl);
}

.title {
  font: var(--type-title);
}

.body {
  padding: var(--space-sm) var(--space-xxl) var(--space-xxl);
  overflow-y: auto;
}

.footer {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: var(--space-sm);
  padding: var(--space-lg);
  border-top: 1px solid var(--color-border);
}

@keyframes slide-in {
  from {
    translate: -100% 0;
  }
}
