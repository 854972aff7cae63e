.bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: var(--header-height);
  padding-inline: var(--page-gutter);
}

.logo {
  flex: 0 1000 var(--sidebar-width);
  padding-right: var(--space-xxxl);
}

.navigation {
  display: flex;
  flex: 1 0 auto;
  align-self: stretch;
  gap: var(--space-xxl);
  margin-right: var(--space-md);
}

.navigation a {
  display: flex;
  align-items: center;
  min-height: var(--size-touch-target);
  outline-offset: -2px;
  color: var(--color-text-secondary);
  font: var(--type-body-medium);
  text-decoration: none;
}

.navigation a:hover {
  color: var(--color-text);
}

.navigation a[aria-current='page'] {
  box-shadow: 0 -2px var(--color-primary) inset;
  color: var(--color-text);
  font-weight: 600;
}

.syncPill {
  min-height: var(--size-touch-target);
  border-radius: var(--radius-pill);
}

.actions {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--space-xl);
  margin-inline: var(--space-xxl) -4px;
}

@media (width < 1000px) {
  .logo {
    flex: none;
  }

  .actions {
    gap: var(--space-sm);
    margin-left: var(--space-md);
  }

  .addButton {
    padding-inline: var(--space-md) var(--space-lg);
  }
}

@media (width >= 900px) {
  .syncPill[data-tone='offline'] {
    flex: none;
  }
}

/* The offline text takes the space of the add button's label, and wraps if that is not enough. */
@media (760px <= width < 1040px) {
  .syncPill[data-tone='offline'] :global(.truncate) {
    padding-block: var(--space-xs);
    text-align: start;
    white-space: normal;
  }

  .syncPill[data-tone='offline'] + .actions .addButton {
    gap: 0;
    padding-inline: var(--space-md);
  }

  .syncPill[data-tone='offline'] + .actions .addButton > :last-child {
    width: 0;
    overflow: hidden;
    white-space: nowrap;
  }
}

/* Two rows: the logo and actions, then the navigation and the pill. */
@media (width < 760px) {
  .bar {
    flex-wrap: wrap;
  }

  .logo {
    flex: 1 0 40%;
    padding: 10px 0 2px;
  }

  .actions {
    flex: 1 0 58%;
    justify-content: flex-end;
    gap: var(--space-xs);
    margin-left: 0;
    padding-top: var(--space-sm);
  }

  .navigation {
    order: 2;
    flex-grow: 0;
    gap: var(--space-lg);
  }

  .navigation a,
  .addButton {
    gap: var(--space-xs);
    font-size: 0.875rem;
  }

  .syncPill {
    order: 3;
    flex: 1 1 0;
    max-width: fit-content;
  }
}

@media (width < 560px) {
  .navigation {
    gap: clamp(var(--space-md), 3.4vw, var(--space-lg));
    margin-right: var(--space-sm);
  }

  /* Its text needs a row. The navigation stays last, so that its underline meets the border. */
  .syncPill[data-tone='offline'] {
    order: 1;
    flex-basis: 100%;
    max-width: none;
  }

  .syncPill[data-tone='offline'] > * {
    justify-content: center;
    padding-inline: var(--space-xs);
  }
}

/* Only icons fit. A zero width keeps their labels available to screen readers. */
@media (width < 22.5rem) {
  .addButton {
    gap: 0;
    padding-inline: var(--space-md);
  }

  .actions {
    flex-basis: auto;
  }

  .syncPill:not([data-tone='offline']) > * {
    gap: 0;
    padding-inline: 14px;
  }

  .addButton > :last-child,
  .syncPill:not([data-tone='offline']) :global(.truncate) {
    width: 0;
    overflow: hidden;
    white-space: nowrap;
  }
}
