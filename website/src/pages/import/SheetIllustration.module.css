.illustration {
  position: relative;
  width: 26em;
  height: 16em;
  font-size: clamp(9px, 3vw, 14px);
  user-select: none;
}

.sheet {
  display: grid;
  grid-template-columns: 11em 3.6em 6em;
  width: max-content;
  overflow: hidden;
  border-radius: var(--radius-input);
  background: var(--color-surface);
  box-shadow: var(--shadow-photo);
  color: var(--color-text-secondary);
  line-height: 2.4;
  text-align: left;
  rotate: -4deg;
}

.sheet span {
  padding-left: 0.9em;
  border-top: 1px solid var(--color-border);
}

.sheet span:nth-child(-n + 3) {
  border: 0;
  background: var(--color-muted);
  color: var(--color-primary);
  font-weight: 600;
}

.scarf {
  position: absolute;
  right: 0.5em;
  bottom: 1.5em;
  width: 9.5em;
  aspect-ratio: 1;
  border-radius: var(--radius-photo);
  box-shadow: var(--shadow-floating);
  pointer-events: none;
  rotate: 9deg;
}
