.region {
  position: fixed;
  z-index: 30;
  inset: auto var(--space-lg) var(--space-xxl);
  display: flex;
  justify-content: center;
  pointer-events: none;
}

body:has([data-bottom-bar]) .region {
  bottom: 104px;
}

.toast {
  display: flex;
  align-items: center;
  min-width: 0;
  max-width: 36rem;
  padding: var(--space-xs) var(--space-xs) var(--space-xs) var(--space-lg);
  border-radius: var(--radius-button);
  background: var(--color-text);
  color: var(--color-background);
  box-shadow: var(--shadow-floating);
  pointer-events: auto;
  animation: slide-in var(--duration-medium) ease-out;
}

.message {
  min-width: 0;
  padding: var(--space-sm) var(--space-md);
  font: var(--type-body-medium);
}

.toast button {
  display: grid;
  flex: none;
  place-items: center;
  min-width: var(--size-touch-target);
  height: var(--size-touch-target);
  border-radius: var(--radius-input);
  outline-color: currentColor;
  outline-offset: -2px;
}

.toast button:hover {
  background: color-mix(in srgb, currentColor 14%, transparent);
}

.undo {
  padding-inline: var(--space-md);
  font: var(--type-body-strong);
  text-decoration: underline;
  text-underline-offset: 3px;
}

@keyframes slide-in {
  from {
    opacity: 0;
    translate: 0 12px;
  }
}
