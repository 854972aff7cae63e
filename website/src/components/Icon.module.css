@layer shared {
  .icon {
    display: inline-block;
    flex: none;
    fill: currentColor;
    stroke: currentColor;
  }

  .icon :global(.ionicon-fill-none) {
    fill: none;
  }

  .icon :global(.ionicon-stroke-width) {
    stroke-width: 32px;
  }
}
