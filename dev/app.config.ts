import type { ConfigContext, ExpoConfig } from 'expo/config';
import path from 'node:path';

import releaseConfig from '../app.json';

/** The release configuration, with its paths made absolute and the browser preview added. */
export default function createDevConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const config = JSON.parse(JSON.stringify(releaseConfig.expo), (_, value: unknown) =>
    typeof value === 'string' && value.startsWith('./')
      ? path.resolve(projectRoot, '..', value)
      : value,
  ) as ExpoConfig;
  return { ...config, platforms: ['ios', 'android', 'web'], web: { bundler: 'metro' } };
}
