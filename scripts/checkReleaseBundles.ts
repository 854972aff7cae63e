import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { findDevSources } from './findDevSources';

const BUNDLE_DIRECTORIES = [
  'dist/_expo/static/js/ios',
  'dist/_expo/static/js/android',
  'website/dist',
  'functions/lib',
];

function readBundledSources(directory: string): string[] {
  const sourceMapNames = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter(
    (name) => name.endsWith('.map'),
  );
  if (sourceMapNames.length === 0) throw new Error(`No source map in "${directory}"`);
  return sourceMapNames.flatMap(
    (name) =>
      (JSON.parse(readFileSync(path.join(directory, name), 'utf8')) as { sources: string[] })
        .sources,
  );
}

for (const directory of BUNDLE_DIRECTORIES) {
  const sources = readBundledSources(directory);
  const devSources = findDevSources(sources);
  if (devSources.length > 0)
    throw new Error(`The release bundle in "${directory}" contains ${devSources.join(', ')}`);
  console.log(`${directory}: ${sources.length} sources, none from dev/ or test/`);
}
