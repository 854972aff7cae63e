.page {
  display: grid;
  grid-template-columns: minmax(30rem, 1fr) 1.15fr;
  min-height: 100dvh;
}

.panel {
  display: flex;
  flex-direction: column;
  min-width: 0;
  padding: var(--space-md) var(--page-gutter);
}

.main {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  width: min(25rem, 100%);
  margin: auto;
  padding-block: var(--space-xxl);
}

.title {
  font: 500 clamp(2rem, 3.6vw, 3rem) / 1.1 var(--font-serif);
  letter-spacing: -0.01em;
  text-wrap: balance;
}

.introduction {
  margin-bottom: var(--space-md);
  color: var(--color-text-secondary);
  font: var(--type-input);
  line-height: 1.55;
}

.footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: var(--space-xl);
  color: var(--color-text-secondary);
  font: var(--type-small);
}

.footer p {
  flex: 1 0 18rem;
}

.links {
  display: flex;
  gap: var(--space-xl);
}

.links a {
  padding-block: 13px;
  font-weight: 500;
}

@media (width < 860px) {
  .page {
    grid-template: clamp(140px, 24vh, 320px) 1fr / minmax(0, 1fr);
  }

  .panel {
    order: 1;
    width: min(28rem, 100%);
    margin-inline: auto;
    padding: var(--space-xl) var(--space-xxl) var(--space-sm);
  }

  .main {
    margin-top: 0;
    padding-top: var(--space-lg);
  }
}
