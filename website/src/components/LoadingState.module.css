.loadingState {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: var(--space-lg);
  min-height: 70vh;
  color: var(--color-text-secondary);
  /* The delay keeps a short wait from flashing. */
  animation: fade-in var(--duration-long) 300ms backwards;
}

.mark {
  color: var(--color-primary);
  animation: pulse 900ms ease-in-out infinite alternate;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

@keyframes pulse {
  to {
    opacity: 0.4;
  }
}
