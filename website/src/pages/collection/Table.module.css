.table {
  padding: 0 var(--space-sm) var(--space-sm);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-card);
}

.row {
  position: relative;
  display: flex;
  align-items: center;
  gap: var(--space-lg);
  padding-inline: var(--space-md);
}

.headerRow {
  min-height: var(--size-input);
}

.headerRow button {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  min-height: var(--size-touch-target);
  border-radius: var(--radius-photo);
  letter-spacing: inherit;
  text-transform: inherit;
}

.headerRow button:hover,
.headerRow [aria-sort] {
  color: var(--color-text);
}

.body {
  --row-height: 4.5rem;
  color: var(--color-text-secondary);
  font-size: 0.875rem;
}

.body .row {
  border-top: 1px solid var(--color-muted);
}

.body .row:hover {
  background: var(--color-background);
}

.body .row:has(:checked) {
  background: var(--color-muted);
}

.image {
  width: 52px;
}

.row > * {
  flex: none;
}

.row [data-column='Name'] {
  display: flex;
  flex: 2 1 0;
  align-items: center;
  gap: 14px;
  min-width: 0;
}

.row [data-column='Designer'] {
  flex: 1.1 1 0;
}

.row [data-column='Size'],
.row [data-column='Year'] {
  width: 3.25rem;
}

.row [data-column='Material'],
.row [data-column='Season'] {
  width: 6.75rem;
}

.row [data-column='Acquired'] {
  width: 8.5rem;
}

.row [data-column='Price'] {
  width: 6.5rem;
  padding-right: var(--space-sm);
  font-variant-numeric: tabular-nums;
  text-align: end;
}

.row [data-column='Status'] {
  width: 4.25rem;
}

/* Columns leave in order of importance as the table narrows. */
@container (width < 80rem) {
  .row [data-column='Season'] {
    display: none;
  }
}

@container (width < 70rem) {
  .row [data-column='Material'] {
    display: none;
  }
}

@container (width < 58rem) {
  .row [data-column='Size'],
  .row [data-column='Price'] {
    display: none;
  }
}

@container (width < 46rem) {
  .row [data-column='Acquired'] {
    display: none;
  }
}

@container (width < 34rem) {
  .row {
    gap: var(--space-sm);
    padding-inline: var(--space-xs);
  }

  .row [data-column='Designer'],
  .row [data-column='Year'] {
    display: none;
  }

  /* The designer and year move below the name. */
  .row [role='rowheader'] {
    display: grid;
    grid-template:
      'image .' 1fr
      'image name'
      'image byline'
      'image .' 1fr
      / auto minmax(0, 1fr);
    row-gap: 0;
  }

  .image {
    grid-area: image;
  }

  .image + * {
    grid-area: name;
  }

  .row [role='rowheader']::after {
    content: attr(data-byline);
    grid-area: byline;
    overflow: hidden;
    font: var(--type-small);
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  .row [data-column='Status'] {
    width: auto;
  }
}
