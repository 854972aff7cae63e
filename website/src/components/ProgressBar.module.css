.progressBar {
  display: block;
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--color-border);
  appearance: none;
}

.progressBar::-webkit-progress-bar {
  background: none;
}

.progressBar::-webkit-progress-value {
  border-radius: var(--radius-pill);
  background: var(--color-primary);
  transition: inline-size var(--duration-medium);
}

.progressBar::-moz-progress-bar {
  background: var(--color-primary);
}
