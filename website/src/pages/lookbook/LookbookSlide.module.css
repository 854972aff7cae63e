.backdrop {
  position: absolute;
  z-index: -1;
  inset: -10%;
  width: 120%;
  height: 120%;
  background: none;
  filter: blur(70px) saturate(1.3);
  mask-image: radial-gradient(at 35% 35%, black 15%, transparent 75%);
  opacity: 0.34;
}

.position {
  grid-area: position;
  color: var(--color-text);
  text-align: center;
}

.detailsButton {
  grid-area: details;
}

.previousButton {
  grid-area: previous;
}

.nextButton {
  grid-area: next;
}

.slide {
  container-type: size;
  display: flex;
  flex-direction: column;
  grid-area: slide;
  align-items: center;
  justify-content: center;
  gap: var(--space-xxl) clamp(24px, 4.5vw, 88px);
  height: 100%;
  touch-action: pan-y pinch-zoom;
  animation: fade-in var(--duration-long) ease-out;
}

.image {
  width: min(100cqw, 60cqh * var(--aspect-ratio));
  box-shadow: 0 24px 64px rgb(0 0 0 / 50%);
}

.text {
  width: min(34rem, 100%);
  max-height: 100%;
  padding-block: var(--space-xs) var(--space-xxl);
  overflow-y: auto;
  border-radius: var(--radius-photo);
  outline-offset: 8px;
  text-align: center;
  scrollbar-color: var(--color-border) transparent;
  scrollbar-width: thin;
  touch-action: inherit;
}

/* Fades text that continues below. The mask would also clip the focus outline. */
.text:not(:focus-visible) {
  mask-image: linear-gradient(to top, transparent, black var(--space-xxl));
}

.text > * + * {
  margin-top: clamp(10px, 1.3vw, 20px);
}

.attribution {
  color: var(--color-primary);
}

.name {
  font: 500 clamp(1.75rem, 3.4vw, 3.5rem) / 1.14 var(--font-serif);
  text-wrap: balance;
}

.story {
  font: var(--type-story-italic);
  font-size: clamp(1.0625rem, 1.4vw, 1.3125rem);
  line-height: 1.6;
  white-space: pre-wrap;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

@media (orientation: landscape) {
  .slide {
    flex-direction: row;
  }

  .image {
    width: min(56cqw, 96cqh * var(--aspect-ratio));
  }

  .text {
    width: min(30rem, 34cqw);
    text-align: start;
  }
}
