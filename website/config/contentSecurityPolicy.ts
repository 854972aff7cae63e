import type { Plugin } from 'vite';

/** Adds the policy to the built page as a meta element, so that it applies on any static host. */
export function createContentSecurityPolicyPlugin(backendOrigins: readonly string[]): Plugin {
  const directives = [
    "default-src 'none'",
    "script-src 'self'",
    "style-src 'self'",
    "font-src 'self'",
    "img-src 'self' blob: data:",
    `connect-src ${backendOrigins.join(' ') || "'none'"}`,
    "base-uri 'none'",
    "form-action 'none'",
  ];
  return {
    name: 'silkfold:content-security-policy',
    // The dev server injects inline scripts and styles.
    apply: 'build',
    transformIndexHtml: () => [
      {
        tag: 'meta',
        attrs: { 'http-equiv': 'Content-Security-Policy', content: directives.join('; ') },
        injectTo: 'head-prepend',
      },
    ],
  };
}
