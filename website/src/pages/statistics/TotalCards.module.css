.row {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xl);
}

.countCard {
  flex: 1 1 14rem;
  gap: var(--space-xs);
}

.spendCard {
  flex: 100 1 24rem;
  justify-content: space-between;
  gap: var(--space-md);
}

.spendHeading {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: var(--space-md);
}

.spendHeading .caption {
  line-height: 1;
}

.scarfCount {
  font: 500 3.25rem/1.1 var(--font-serif);
}

.totals {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-lg) 0;
}

.totals > li {
  min-width: 25%;
  padding-right: var(--space-md);
}

.total {
  font: 500 clamp(1.25rem, 2.1vw, 1.75rem)/1.3 var(--font-serif);
  overflow-wrap: anywhere;
}

.totals:has(> :nth-child(5)) .total {
  font: var(--type-heading);
}

.caption {
  color: var(--color-text-secondary);
  font: var(--type-small);
}

@media (width < 920px) {
  .totals > li {
    min-width: 50%;
  }
}
