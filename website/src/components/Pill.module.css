.pill {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 30px;
  padding-inline: 10px 12px;
  border-radius: var(--radius-pill);
  background: var(--color-muted);
  color: var(--color-text-secondary);
  font: var(--type-label);
}

.synced .icon {
  color: var(--color-keep);
}

.offline {
  background: var(--color-unsure-fill);
  color: var(--color-unsure);
}

.attention {
  background: var(--color-rehome-fill);
  color: var(--color-rehome);
}
