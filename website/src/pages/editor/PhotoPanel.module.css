.panel {
  --max-photo-height: max(18rem, 100svh - var(--header-height) - 220px);
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
}

.viewer {
  display: flex;
  flex-direction: column-reverse;
  gap: var(--space-lg) var(--space-xl);
}

.stage {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-md);
  min-width: 0;
}

.photo {
  max-width: calc(var(--max-photo-height) * var(--aspect-ratio));
  margin-inline: auto;
}

.hint {
  color: var(--color-text-secondary);
  font: var(--type-small);
  text-align: center;
  text-wrap: balance;
  white-space: pre-line;
}

.dropZone {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: var(--space-sm);
  padding: var(--space-xxxl) var(--space-lg);
  border: 1px dashed var(--color-primary);
  border-radius: var(--radius-card);
}

.dropZone h2 {
  font: var(--type-title);
  text-align: center;
}

.dropZone button {
  margin-top: var(--space-md);
}

.mark {
  margin-bottom: var(--space-md);
  color: var(--color-primary);
  opacity: 0.7;
}

.dropOverlay {
  position: fixed;
  z-index: 20;
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: var(--space-lg);
  padding: 48px;
  outline: 2px dashed var(--color-primary);
  outline-offset: -24px;
  background: color-mix(in srgb, var(--color-background) 85%, transparent);
  backdrop-filter: blur(12px);
  color: var(--color-primary);
  font: var(--type-display);
  text-align: center;
  text-wrap: balance;
  pointer-events: none;
}

@media (width >= 760px) {
  .panel {
    position: sticky;
    top: calc(var(--header-height) + var(--space-xxl));
  }

  .viewer {
    flex-direction: row;
    align-items: flex-start;
  }

  .dropZone {
    min-height: min(var(--max-photo-height), 37rem);
  }
}
