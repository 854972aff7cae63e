@import './fonts.css';

/* Shared components are in a layer, so a page's class overrides them in any chunk order. */
@layer shared.base {
  :root {
    --header-height: 68px;
    --page-gutter: clamp(16px, 3vw, 40px);
    --sidebar-width: 256px;
  }

  *,
  *::before,
  *::after {
    box-sizing: border-box;
    margin: 0;
  }

  html {
    overflow-y: scroll;
    background: var(--color-background);
    text-size-adjust: 100%;
    -webkit-font-smoothing: antialiased;
    -webkit-tap-highlight-color: transparent;
  }

  /* With scroll-padding, focusing a control in the sticky header would scroll the page. */
  main * {
    scroll-margin-block: calc(var(--header-height) + var(--space-xxxl)) 96px;
  }

  body,
  [data-theme] {
    color: var(--color-text);
  }

  body {
    font: var(--type-body);
    overflow-wrap: break-word;
  }

  h1,
  h2,
  h3,
  button,
  input,
  select,
  textarea {
    color: inherit;
    font: inherit;
  }

  button,
  fieldset,
  legend,
  ol,
  ul {
    min-width: 0;
    padding: 0;
    border: 0;
    background: none;
    list-style: none;
  }

  button:enabled,
  select,
  summary {
    cursor: pointer;
  }

  a {
    color: var(--color-primary);
    text-underline-offset: 3px;
  }

  img,
  svg {
    display: block;
  }

  p {
    text-wrap-style: pretty;
  }

  strong {
    font-weight: 600;
  }

  ::placeholder {
    color: var(--color-text-secondary);
    opacity: 1;
  }

  ::selection {
    background: color-mix(in srgb, var(--color-primary) 28%, transparent);
  }

  :focus-visible {
    outline: 2px solid var(--color-primary);
    outline-offset: 2px;
  }

  .visually-hidden {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
    white-space: nowrap;
  }

  .overline {
    color: var(--color-text-secondary);
    font: var(--type-overline);
    letter-spacing: 0.11em;
    text-transform: uppercase;
  }

  .truncate {
    min-width: 0;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  @media (prefers-reduced-motion: reduce) {
    *,
    *::before,
    *::after,
    ::backdrop {
      animation: none !important;
      transition: none !important;
    }
  }
}
