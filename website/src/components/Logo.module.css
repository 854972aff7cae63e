.logo {
  display: flex;
  align-items: center;
  gap: 7px;
  width: fit-content;
  min-height: var(--size-touch-target);
  border-radius: var(--radius-photo);
  color: var(--color-text);
  font: 500 1.5rem/1 var(--font-serif);
  text-decoration: none;
}

.mark {
  color: var(--color-primary);
}
