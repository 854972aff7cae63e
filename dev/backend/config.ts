import path from 'node:path';

import { DEV_PROJECT_ID, type BackendPorts } from './ports';
import type { BucketConfig } from '../../functions/src/media/bucket';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const LOOPBACK_HOST = '127.0.0.1';
export const DEV_SIGN_IN_HASH_KEY = 'dev-sign-in-hash-key';

/** Stops the Firebase and Expo tools from checking for updates, sending telemetry or probing for a cloud host. */
export const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  npm_config_offline: 'true',
};

export interface BackendAddress {
  /** The host that clients connect to. Signed URLs contain it. */
  host: string;
  ports: BackendPorts;
}

export interface BackendConfig extends BackendAddress {
  name: 'dev' | 'test';
  /** The interface that the servers listen on. */
  bindHost: string;
  /** Holds the bucket's files and the emulators' export. */
  dataDirectory: string;
}

export function getBucketConfig({ host, ports }: BackendAddress): BucketConfig {
  return {
    url: `http://${host}:${ports.bucket}/silkfold`,
    region: 'us-east-1',
    accessKeyId: 'dev-access-key',
    secretAccessKey: 'dev-secret-key',
  };
}

export function getFunctionUrl({ host, ports }: BackendAddress, functionName: string): string {
  return `http://${host}:${ports.functions}/${DEV_PROJECT_ID}/us-central1/${functionName}`;
}
