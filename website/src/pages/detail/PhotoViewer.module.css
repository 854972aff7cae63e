.viewer {
  --max-photo-height: max(20rem, 100svh - var(--header-height) - 108px);
  display: flex;
  flex-direction: column-reverse;
  gap: var(--space-lg) var(--space-xl);
}

.thumbnails {
  display: flex;
  flex: none;
  gap: var(--space-md);
  margin: -8px;
  padding: 8px;
  overflow: auto;
  scrollbar-color: var(--color-border) transparent;
  scrollbar-width: thin;
}

.thumbnails button {
  --shadow-photo: none;
  flex: none;
  width: clamp(56px, 5.3vw, 72px);
  border-radius: var(--radius-photo);
  outline-offset: 5px;
}

.thumbnails [aria-pressed='true'] {
  box-shadow:
    0 0 0 2px var(--color-background),
    0 0 0 4px var(--color-primary);
}

.stage {
  position: relative;
  width: 100%;
  max-width: calc(var(--max-photo-height) * var(--aspect-ratio, 1));
  margin-inline: auto;
  border-radius: var(--radius-photo);
  outline-offset: 4px;
}

button.stage {
  cursor: zoom-in;
}

.addPhotoLink {
  position: absolute;
  top: 72%;
  left: 50%;
  width: max-content;
  translate: -50% 0;
}

@media (width >= 600px) {
  .viewer {
    flex-direction: row;
    align-items: flex-start;
  }

  .thumbnails {
    flex-direction: column;
    max-height: var(--max-photo-height);
  }
}

@media (width >= 860px) {
  .viewer {
    position: sticky;
    top: calc(var(--header-height) + var(--space-xxl));
  }
}
