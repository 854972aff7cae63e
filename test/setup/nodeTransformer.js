const { transformSync } = require('esbuild');

/** A Jest transformer for Node suites. The React Native preset would compile them for Hermes, more slowly. */
module.exports = {
  process(sourceText, sourcefile) {
    return transformSync(sourceText, {
      sourcefile,
      loader: sourcefile.endsWith('.ts') ? 'ts' : 'tsx',
      format: 'cjs',
      target: 'node20',
      sourcemap: 'both',
      supported: { 'dynamic-import': false },
    });
  },
};
