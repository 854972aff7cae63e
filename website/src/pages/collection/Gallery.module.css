.gallery {
  --column-gap: clamp(14px, 2vw, 26px);
  --card-width: calc((100cqw + var(--column-gap)) / var(--column-count) - var(--column-gap));
  --row-height: calc(var(--card-width) + 3.75rem + var(--column-gap));
  column-gap: var(--column-gap);
}

.card {
  --click-area-inset: -6px;
  position: relative;
  align-self: start;
}

.image {
  margin-bottom: 11px;
  outline: 0 solid var(--color-primary);
  outline-offset: 3px;
  transition:
    translate var(--duration-medium),
    scale var(--duration-short),
    box-shadow var(--duration-medium);
}

.card:active .image {
  scale: 0.985;
}

.card:has(:checked) .image {
  outline-width: 3px;
  scale: 0.94;
}

.caption {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
  margin-top: 2px;
  color: var(--color-text-secondary);
  font: var(--type-small);
}

@media (hover: hover) {
  .card:hover .image {
    box-shadow: var(--shadow-floating);
    translate: 0 -3px;
  }
}
