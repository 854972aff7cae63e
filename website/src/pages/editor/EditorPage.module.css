.form {
  display: grid;
  grid-template: 1fr auto / minmax(0, 1fr);
  min-height: 100%;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--space-xxl) clamp(32px, 3.4vw, 56px);
}

.cards {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
}

/* Keeps a focused field and its error above the action bar, which a notice makes taller. */
.cards * {
  scroll-margin-bottom: 11rem;
}

@media (width >= 760px) {
  .columns {
    grid-template-columns: minmax(0, 1.1fr) minmax(25rem, 1fr);
  }
}
