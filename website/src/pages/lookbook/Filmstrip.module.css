.filmstrip {
  display: grid;
  grid-area: filmstrip;
  place-items: center;
  height: 76px;
  overflow: clip;
  mask-image: linear-gradient(to right, transparent, black 12%, black 88%, transparent);
}

.filmstrip button {
  grid-area: 1 / 1;
  width: 46px;
  border-radius: var(--radius-photo);
  outline: none;
  opacity: 0.5;
  translate: calc(var(--offset) * 62px) 0;
  transition:
    translate var(--duration-long),
    scale var(--duration-long),
    opacity var(--duration-long);
}

.filmstrip button:hover {
  opacity: 1;
}

.filmstrip button[aria-current='true'] {
  outline: 1.5px solid var(--color-primary);
  outline-offset: 2px;
  opacity: 1;
  scale: 1.18;
}
