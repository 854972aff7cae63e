.chart,
.caption {
  color: var(--color-text-secondary);
  font: var(--type-small);
}

.chart {
  display: flex;
  gap: var(--space-md);
  height: 12rem;
  padding-block: var(--space-xl) var(--space-xxl);
}

.axis {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  line-height: 0;
  text-align: end;
}

.plot {
  display: flex;
  flex: 1;
  border-bottom: 1px solid var(--color-border);
  background-image: linear-gradient(var(--color-muted) 1px, transparent 1px);
}

.year {
  position: relative;
  display: flex;
  flex: 1;
  align-items: flex-end;
  justify-content: center;
  container-type: inline-size;
}

.column {
  position: relative;
  width: min(64%, 4rem);
  border-radius: var(--radius-photo) var(--radius-photo) 0 0;
  background: var(--color-primary);
}

.year:last-child .column {
  background: var(--color-accent);
}

.count,
.yearLabel {
  position: absolute;
  left: 50%;
  translate: -50%;
  white-space: nowrap;
}

.count {
  bottom: calc(100% + 2px);
  background: var(--color-surface);
  color: var(--color-text);
  font: var(--type-badge);
}

.yearLabel {
  top: calc(100% + 6px);
}

@container (width < 2.5rem) {
  .optional {
    display: none;
  }
}

@container (width < 1.5rem) {
  .count {
    display: none;
  }
}
