// Metro writes sources as "/dev/…"; Vite and esbuild write them relative to the bundle.
const DEV_SOURCE_PATTERN = /^(\/|(\.\.\/)+)(dev|test)\/|\.test\.tsx?$/;

/** Returns the entries of a source map's `sources` that must not be in a release. */
export function findDevSources(sources: readonly string[]): string[] {
  return sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
}
