.search {
  position: relative;
  display: grid;
  align-items: center;
  color: var(--color-text-secondary);
}

.search input {
  padding-inline: 38px 42px;
  color: var(--color-text);
  appearance: none;
  text-overflow: ellipsis;
}

.search input::-webkit-search-cancel-button {
  display: none;
}

.searchIcon {
  position: absolute;
  left: 13px;
  pointer-events: none;
}

.shortcut {
  position: absolute;
  right: 12px;
  padding: 2px 8px;
  border-radius: var(--radius-photo);
  background: var(--color-muted);
  font: var(--type-label);
  pointer-events: none;
}

.clearButton {
  position: absolute;
  right: 0;
  display: grid;
  place-items: center;
  width: var(--size-touch-target);
  height: var(--size-touch-target);
  border-radius: var(--radius-input);
  outline-offset: -2px;
}

@media (hover: none), (width < 620px) {
  .shortcut {
    display: none;
  }

  .search input:placeholder-shown {
    padding-right: 0;
  }
}
