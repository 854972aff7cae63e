.badge {
  display: inline-block;
  flex: none;
  width: fit-content;
  padding: 3px 9px;
  border-radius: var(--radius-pill);
  font: var(--type-badge);
}
