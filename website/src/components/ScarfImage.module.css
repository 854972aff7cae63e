@layer shared {
  .frame {
    position: relative;
    display: grid;
    flex: none;
    place-items: center;
    width: 100%;
    aspect-ratio: var(--aspect-ratio);
    overflow: hidden;
    border-radius: var(--radius-photo);
    background: var(--color-muted);
  }

  .frame:has(img) {
    box-shadow: var(--shadow-photo);
  }

  .mark {
    max-width: 160px;
    color: var(--color-primary);
    opacity: 0.55;
  }

  .loading {
    position: absolute;
    inset: 0;
    display: grid;
    place-items: center;
    opacity: 0.25;
    animation: fade-in 900ms ease-in-out infinite alternate;
  }

  .image {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    object-fit: cover;
  }

  .fadeIn {
    animation: fade-in var(--duration-long) ease-out;
  }

  .unavailable {
    position: absolute;
    inset: 0;
    container-type: inline-size;
    display: grid;
    place-content: center;
    justify-items: center;
    gap: var(--space-xs);
    color: var(--color-text-secondary);
    font: var(--type-small);
  }

  @container (width < 130px) {
    .unavailableText {
      display: none;
    }
  }
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}
