.grid {
  display: grid;
  grid-auto-rows: var(--row-height);
  grid-template-columns: repeat(var(--column-count), minmax(0, 1fr));
  height: calc(var(--row-count) * var(--row-height));
  padding-top: calc(var(--first-row-index) * var(--row-height));
  overflow-anchor: none;
}
