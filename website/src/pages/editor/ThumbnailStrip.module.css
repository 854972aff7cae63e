.strip {
  --shadow-photo: none;
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(70px, 1fr));
  gap: 14px;
}

.item {
  position: relative;
}

.dragging {
  z-index: 1;
  --shadow-photo: var(--shadow-floating);
}

.thumbnail {
  display: block;
  width: 100%;
  border-radius: var(--radius-photo);
  outline-offset: 5px;
  cursor: grab;
  touch-action: manipulation;
}

.dragging .thumbnail {
  cursor: grabbing;
}

.selected {
  box-shadow:
    0 0 0 2px var(--color-background),
    0 0 0 4px var(--color-primary);
}

.coverBadge {
  position: absolute;
  bottom: var(--space-xs);
  left: var(--space-xs);
  padding: 1px var(--space-sm);
  border-radius: var(--radius-pill);
  background: var(--color-surface);
  font: var(--type-badge);
}

.removeButton {
  position: absolute;
  top: -8px;
  right: -8px;
  display: grid;
  padding: var(--space-xs);
  border-radius: var(--radius-pill);
  background: var(--color-text);
  color: var(--color-surface);
}

.removeButton:hover {
  background: var(--color-danger);
}

.pending,
.addButton {
  display: grid;
  place-content: center;
  justify-items: center;
  width: 100%;
  aspect-ratio: 1;
  border-radius: var(--radius-photo);
  color: var(--color-primary);
}

.addButton {
  border: 1px dashed;
  font: var(--type-badge);
}

.pending,
.addButton:hover {
  background: var(--color-muted);
}

@media (pointer: coarse) {
  /* Extends the button's touch target to 44 px. */
  .removeButton::after {
    content: '';
    position: absolute;
    inset: -8px -8px -12px -12px;
  }
}

@media (width >= 760px) {
  .strip {
    grid: repeat(5, auto) / auto-flow clamp(60px, 5.6vw, 80px);
  }
}
