.list {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
  outline: none;
}

.step {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  color: var(--color-text-secondary);
  font: var(--type-chip);
}

.step + .step::before {
  content: '';
  width: clamp(4px, 2vw, 28px);
  border-top: 1px solid var(--color-border);
}

.marker {
  display: grid;
  place-items: center;
  width: 28px;
  height: 28px;
  border-radius: 50%;
  background: var(--color-muted);
  font: var(--type-badge);
}

.step[aria-current] {
  color: var(--color-text);
}

.step[aria-current] .marker {
  background: var(--color-primary);
  color: var(--color-on-primary);
}

.completed .marker {
  background: var(--color-keep-fill);
  color: var(--color-keep);
}

@media (width < 22.5rem) {
  .step + .step::before {
    content: none;
  }
}
