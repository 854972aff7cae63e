.page {
  display: flex;
  align-items: flex-start;
  padding-inline: var(--page-gutter);
}

.sidebar {
  position: sticky;
  top: var(--header-height);
  flex: none;
  width: calc(var(--sidebar-width) - 12px);
  max-height: calc(100dvh - var(--header-height));
  margin-inline: -12px 24px;
  padding: 40px 16px var(--space-xxxl) 12px;
  overflow-y: auto;
  scrollbar-color: var(--color-border) transparent;
  scrollbar-width: thin;
}

.results {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-lg);
  min-width: 0;
  padding-block: clamp(20px, 2.3vw, 30px) 128px;
}

.entries {
  container-type: inline-size;
  margin-top: clamp(2px, 0.8vw, 10px);
}

.emptyNotices:not(:empty) {
  width: min(100% - 2 * var(--page-gutter), 36rem);
  margin: var(--space-xxl) auto 0;
}

.activeFilters {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
}

@media (width < 1000px) {
  .sidebar {
    display: none;
  }
}
