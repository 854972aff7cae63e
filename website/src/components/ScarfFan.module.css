.fan {
  position: relative;
  isolation: isolate;
  width: min(var(--fan-width, 420px), 100%);
  aspect-ratio: 100 / 58;
}

.fan img {
  position: absolute;
  top: 13%;
  width: 43%;
  aspect-ratio: 1;
  border-radius: var(--radius-photo);
  box-shadow: var(--shadow-floating);
}

.fan img:nth-child(1) {
  left: 4%;
  rotate: -11deg;
}

.fan img:nth-child(2) {
  z-index: 1;
  top: 0;
  left: 28.5%;
}

.fan img:nth-child(3) {
  right: 4%;
  rotate: 11deg;
}
