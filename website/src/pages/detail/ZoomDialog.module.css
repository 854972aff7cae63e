.dialog {
  width: 100vw;
  max-width: none;
  height: 100dvh;
  max-height: none;
  overflow: hidden;
  background: var(--color-background);
}

html:has(.dialog) {
  overflow: hidden;
}

.viewport {
  container-type: size;
  display: flex;
  height: 100%;
  padding: var(--space-xxl) var(--space-md) 92px;
  overflow: auto;
  outline: none;
  cursor: zoom-in;
  scrollbar-width: none;
  user-select: none;
}

.viewport[data-zoomed='true'] {
  cursor: grab;
}

.viewport[data-zoomed='true']:active {
  cursor: grabbing;
}

.image {
  width: calc(min(100cqw, 100cqh * var(--aspect-ratio)) * var(--scale));
  margin: auto;
}

.viewport:focus-visible .image {
  outline: 2px solid var(--color-primary);
  outline-offset: 4px;
}

.controls {
  position: absolute;
  bottom: var(--space-xl);
  left: 50%;
  display: flex;
  gap: var(--space-md);
  translate: -50% 0;
}

.group {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  padding: 2px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-pill);
  background: var(--color-surface);
  font: var(--type-chip);
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.closeButton {
  position: absolute;
  top: var(--space-lg);
  right: var(--space-lg);
  border: 1px solid var(--color-border);
}
