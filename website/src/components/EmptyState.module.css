.emptyState {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--space-md);
  width: 100%;
  max-width: 36rem;
  margin-inline: auto;
  padding: clamp(32px, 10vh, 112px) var(--space-lg);
  text-align: center;
}

.iconCircle {
  display: grid;
  place-items: center;
  width: 120px;
  height: 120px;
  margin-bottom: var(--space-md);
  border-radius: 50%;
  background: var(--color-muted);
  color: var(--color-primary);
}

.title {
  max-width: 100%;
  font: var(--type-title);
  text-wrap: balance;
}

.message {
  max-width: min(28rem, 100%);
  color: var(--color-text-secondary);
  font: var(--type-input);
  line-height: 1.5;
  text-wrap: balance;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: var(--space-sm);
  margin-top: var(--space-md);
}

@media (width >= 600px) {
  h1.title {
    font: var(--type-display);
  }
}

@media (width < 600px) {
  .emptyState:has(> h2) {
    padding-block: var(--space-xxl);
  }
}
