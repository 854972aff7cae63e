.trigger {
  flex: none;
  padding: var(--space-xs);
  border-radius: 50%;
  outline-offset: -2px;
  transition: background-color var(--duration-short);
}

.trigger:hover,
.trigger:has(+ :popover-open) {
  background: var(--color-muted);
}

.summary {
  min-width: 15rem;
  padding: 10px;
}
