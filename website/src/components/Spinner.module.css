.spinner {
  display: inline-block;
  flex: none;
  border: 2px solid color-mix(in srgb, currentColor 25%, transparent);
  border-top-color: currentColor;
  border-radius: 50%;
  animation: rotate 800ms linear infinite;
}

@keyframes rotate {
  to {
    rotate: 1turn;
  }
}
