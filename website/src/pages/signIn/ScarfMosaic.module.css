.mosaic {
  position: relative;
  container-type: size;
  overflow: hidden;
  background: var(--color-muted);
}

.grid {
  position: absolute;
  top: 50%;
  left: 50%;
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 2.6cqmax;
  width: 128cqmax;
  translate: -50% -50%;
  rotate: -9deg;
}

.grid img {
  width: 100%;
  aspect-ratio: 1;
  border-radius: var(--radius-photo);
  background: var(--color-border);
  box-shadow: var(--shadow-floating);
}
